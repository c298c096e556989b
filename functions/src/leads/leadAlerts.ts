import { getLeadPath, leadSchema, type Lead } from '@/domain/leads/lead';
import type { NotificationKind } from '@/domain/notifications/notification';
import { isFollowUpOverdue } from '@/domain/leads/workflow';
import { toPreview } from '@/domain/text';
import { readDocument } from '../core/firestore';
import { clearNotifications, notifyDepartment, notifyUser } from '../notifications/notify';
import { getLeadRef } from './leadRef';

interface SentAlert {
  kind: NotificationKind;
  /** Null stands for every member of the department. */
  userId: string | null;
  createdAt: number;
}

function isAlertStale({ kind, userId, createdAt }: SentAlert, lead: Lead, readAt: number): boolean {
  if (kind === 'lead_new') return lead.assigneeId !== null;
  // An alert that was created after the lead was read may belong to its next owner.
  if (createdAt > readAt) return false;
  if (kind === 'lead_follow_up' && !isFollowUpOverdue(lead, readAt)) return true;
  return lead.assigneeId !== null && lead.assigneeId !== userId;
}

/** Clears the alerts that no longer apply. It reads the current lead, so calls may run in any order. */
export async function clearStaleAlerts(companyId: string, leadId: string): Promise<void> {
  const readAt = Date.now();
  const lead = await readDocument(getLeadRef(companyId, leadId), leadSchema);
  if (lead) await clearNotifications(companyId, getLeadPath(leadId), (alert) => isAlertStale(alert, lead, readAt));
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
  const readAt = Date.now();
  const lead = await readDocument(getLeadRef(companyId, id), leadSchema);
  if (lead && isAlertStale({ kind, userId: assigneeId, createdAt: readAt }, lead, readAt))
    await clearStaleAlerts(companyId, id);
}
