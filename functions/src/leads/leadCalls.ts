import { compact, uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { leadSchema, type Lead, type LeadCall } from '@/domain/leads/lead';
import { queryLeadsByPhone } from '@/domain/leads/queries';
import { firestore, readDocument, readQuery } from '../core/firestore';
import { readUser } from '../core/users';
import { saveCallActivity } from '../customers/callerRecord';
import { getLeadRef } from './leadRef';

/** Returns the newest lead with the E.164 number `phone`, preferring one in `preferredDepartmentIds`. */
export async function findLeadByPhone(
  companyId: string,
  phone: string,
  preferredDepartmentIds: readonly string[] = [],
): Promise<Lead | null> {
  const leads = await readQuery(companyId, queryLeadsByPhone({ phone }));
  return leads.find((lead) => preferredDepartmentIds.includes(lead.departmentId)) ?? leads[0] ?? null;
}

function saveLastCall(companyId: string, leadId: string, call: LeadCall): Promise<void> {
  const ref = getLeadRef(companyId, leadId);
  return firestore.runTransaction(async (transaction) => {
    const lead = await readDocument(ref, leadSchema, transaction);
    if (!lead || (lead.lastCall && lead.lastCall.startedAt > call.startedAt)) return;
    transaction.update(ref, {
      lastCall: { ...call, startedAt: new Date(call.startedAt) },
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}

/**
 * Records an ended call between `userId` and `phone`: as the last call of that number's leads in the user's
 * departments, and on the timelines of their customers, who may not have that number themselves. Idempotent.
 */
export async function recordLeadCall(
  companyId: string,
  { phone, callId, userId, outcome, startedAt }: LeadCall & { phone: string },
): Promise<void> {
  const leads = await readQuery(companyId, queryLeadsByPhone({ phone }));
  if (leads.length === 0) return;
  const user = await readUser(companyId, userId);
  const departmentLeads = leads.filter((lead) => user?.departmentIds.includes(lead.departmentId));
  const customerIds = uniq(compact(leads.map((lead) => lead.customerId)));
  await Promise.all([
    ...departmentLeads.map((lead) => saveLastCall(companyId, lead.id, { callId, userId, outcome, startedAt })),
    ...customerIds.map((customerId) => saveCallActivity(companyId, { customerId, callId, userId, at: startedAt })),
  ]);
}
