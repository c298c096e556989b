import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { activitySchema, type Activity } from '@/domain/customers/activity';
import type { Customer } from '@/domain/customers/customer';
import type { Proposal } from '@/domain/customers/proposal';
import { queryCustomersByPhone, queryLastActivity, queryOpenProposals } from '@/domain/customers/queries';
import { firestore, getDocumentRef, readDocument, readQuery } from '../core/firestore';
import { deriveId } from '../core/hash';

/** `phone` must be in its stored form. Of customers that share a number, the one with the lowest id matches. */
export async function findCustomerByPhone(companyId: string, phone: string): Promise<Customer | null> {
  const [customer] = await readQuery(companyId, queryCustomersByPhone({ phone }));
  return customer ?? null;
}

/** Returns the last activity and the 10 latest open proposals. The customer holds the count and totals of them all. */
export async function readCallerRecord(
  companyId: string,
  customerId: string,
): Promise<{ lastActivity: Activity | null; openProposals: Proposal[] }> {
  const [[lastActivity = null], openProposals] = await Promise.all([
    readQuery(companyId, queryLastActivity({ customerId })),
    readQuery(companyId, queryOpenProposals({ customerId })),
  ]);
  return { lastActivity, openProposals };
}

interface CallActivity {
  customerId: string;
  callId: string;
  /** Null when nobody answered. */
  userId: string | null;
  /** The call's start, in epoch milliseconds. */
  at: number;
}

/** Keeps one activity per call and customer, however often the call is reported. */
export async function saveCallActivity(companyId: string, activity: CallActivity): Promise<void> {
  const { customerId, callId, userId, at } = activity;
  const ref = getDocumentRef(companyId, `activities/${deriveId('call', callId, customerId)}`);
  await firestore.runTransaction(async (transaction) => {
    const stored = await readDocument(ref, activitySchema, transaction);
    // A late report may name the agent of a call that was first logged without one.
    if (stored && (stored.deleted || stored.userId !== null || userId === null)) return;
    transaction.set(ref, {
      customerId,
      callId,
      userId,
      type: 'call',
      text: '',
      at: Timestamp.fromMillis(at),
      deleted: false,
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}
