import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import { reassignLeadAction, reopenLeadAction } from '@/domain/leads/actions';
import { leadSchema } from '@/domain/leads/lead';
import { queryOwnedLeads } from '@/domain/leads/queries';
import { assertDepartmentManager } from '../core/access';
import { handleAction } from '../core/callable';
import { firestore, requireDocument } from '../core/firestore';
import type { MembershipLoss } from '../core/serverModule';
import { readUser } from '../core/users';
import { releaseRecords } from '../panel/recordStore';
import { sendLeadAlert } from './leadAlerts';
import { getLeadRef } from './leadRef';

export const reassignLead = handleAction(reassignLeadAction, async ({ leadId, assigneeId }, caller) => {
  const { companyId } = caller;
  const ref = getLeadRef(companyId, leadId);
  const previous = await firestore.runTransaction(async (transaction) => {
    const lead = await requireDocument(ref, leadSchema, transaction);
    assertDepartmentManager(caller, lead.departmentId);
    const assignee = await readUser(companyId, assigneeId, transaction);
    if (!assignee?.departmentIds.includes(lead.departmentId))
      throw new AppError('invalid_argument', `assigneeId: ${assigneeId} is not in the lead's department`);
    if (lead.assigneeId !== assigneeId)
      transaction.update(ref, { assigneeId, updatedAt: FieldValue.serverTimestamp() });
    return lead;
  });
  if (assigneeId !== previous.assigneeId && assigneeId !== caller.userId)
    await sendLeadAlert(companyId, { ...previous, assigneeId }, 'lead_assigned', String(previous.updatedAt));
  return null;
});

export const reopenLead = handleAction(reopenLeadAction, async ({ leadId }, caller) => {
  const ref = getLeadRef(caller.companyId, leadId);
  await firestore.runTransaction(async (transaction) => {
    const lead = await requireDocument(ref, leadSchema, transaction);
    assertDepartmentManager(caller, lead.departmentId);
    if (lead.status === 'contacted') return;
    if (lead.status !== 'lost') throw new AppError('conflict', `status: expected lost, found ${lead.status}`);
    transaction.update(ref, { status: 'contacted', updatedAt: FieldValue.serverTimestamp() });
  });
  return null;
});

/** Leaves the user's leads in `departmentIds` unowned. Their follow-ups then remind the whole department. */
export async function releaseLeads({ companyId, userId, departmentIds }: MembershipLoss): Promise<void> {
  if (departmentIds.length === 0) return;
  await releaseRecords(companyId, queryOwnedLeads({ departmentIds, userId }), 'assigneeId');
}
