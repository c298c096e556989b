import { FieldValue } from 'firebase-admin/firestore';
import { userSchema } from '@/domain/directory/user';
import { getLeadPath, type Lead, type LeadCall } from '@/domain/leads/lead';
import { queryLeadsByPhone } from '@/domain/leads/queries';
import { firestore, getDocumentRef, readDocument, readQuery } from '../core/firestore';

/** Returns the newest lead with the E.164 number `phone`, preferring one in `preferredDepartmentIds`. */
export async function findLeadByPhone(
  companyId: string,
  phone: string,
  preferredDepartmentIds: readonly string[] = [],
): Promise<Lead | null> {
  const leads = await readQuery(companyId, queryLeadsByPhone({ phone }));
  return leads.find((lead) => preferredDepartmentIds.includes(lead.departmentId)) ?? leads[0] ?? null;
}

/**
 * Stores an ended call between `userId` and `phone` as the last call of that number's leads in the user's departments.
 * Idempotent, and an earlier call never replaces a later one.
 */
export async function recordLeadCall(
  companyId: string,
  { phone, callId, userId, outcome, startedAt }: LeadCall & { phone: string },
): Promise<void> {
  const user = await readDocument(getDocumentRef(companyId, `users/${userId}`), userSchema);
  await firestore.runTransaction(async (transaction) => {
    for (const lead of await readQuery(companyId, queryLeadsByPhone({ phone }), transaction)) {
      if (!user?.departmentIds.includes(lead.departmentId) || (lead.lastCall?.startedAt ?? 0) > startedAt) continue;
      transaction.update(getDocumentRef(companyId, getLeadPath(lead.id)), {
        lastCall: { callId, userId, outcome, startedAt: new Date(startedAt) },
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}
