import { getLeadPath, leadSchema, type Lead } from '@/domain/leads/lead';
import type { Notification, NotificationKind } from '@/domain/notifications/notification';
import { isFollowUpOverdue } from '@/domain/leads/workflow';
import { toPreview } from '@/domain/text';
import { readDocument } from '../core/firestore';
import { clearNotifications, notifyDepartment, notifyUser } from '../notifications/notify';
import { getLeadRef } from './leadRef';

function isAlertStale({ kind, userId }: Notification, lead: Lead): boolean {
  if (kind === 'lead_new') return lead.assigneeId !== null;
  if (kind === 'lead_follow_up' && !isFollowUpOverdue(lead, Date.now())) return true;
  return lead.assigneeId !== null && lead.assigneeId !== userId;
}

/** Clears the alerts that the lead's current state has overtaken. It reads the lead, so the order of calls is free. */
export async function clearStaleAlerts(companyId: string, leadId: string): Promise<void> {
  const readAt = Date.now();
  const lead = await readDocument(getLeadRef(companyId, leadId), leadSchema);
  if (!lead) return;
  // A later alert may belong to a later state of the lead.
  await clearNotifications(
    companyId,
    getLeadPath(leadId),
    (notification) => notification.createdAt <= readAt && isAlertStale(notification, lead),
  );
}

/** Alerts the lead's owner, or its department while it has none. A repeated `eventKey` alerts nobody again. */
export async function sendLeadAlert(
  companyId: string,
  {
    id,
    departmentId,
    assigneeId,
    name,
    message,
  }: Pick<Lead, 'id' | 'departmentId' | 'assigneeId' | 'name' | 'message'>,
  kind: NotificationKind,
  eventKey: string,
): Promise<void> {
  const alert = { kind, eventKey, departmentId, name, subjectPath: getLeadPath(id), preview: toPreview(message) };
  await (assigneeId ? notifyUser(companyId, assigneeId, alert) : notifyDepartment(companyId, alert));
  // The lead may have been taken while the alerts were being written.
  await clearStaleAlerts(companyId, id);
}
