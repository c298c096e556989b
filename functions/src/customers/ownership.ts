import { FieldValue } from 'firebase-admin/firestore';
import { reassignCustomerAction } from '@/domain/customers/actions';
import { customerSchema } from '@/domain/customers/customer';
import { canReassignFrom, isManagerOf } from '@/domain/customers/record';
import { userSchema } from '@/domain/directory/user';
import { AppError } from '@/domain/errors';
import { handleAction } from '../core/callable';
import { buildQuery, firestore, getDocumentRef, readDocument, requireDocument } from '../core/firestore';
import type { MembershipLoss } from '../core/serverModule';
import { isEditedByAgent, PANEL_WRITE_TIMES } from '../panel/recordStore';
import { queryOwnedRecords } from './queries';

export const reassignCustomer = handleAction(reassignCustomerAction, ({ customerId, ownerId }, caller) => {
  const customerRef = getDocumentRef(caller.companyId, `customers/${customerId}`);
  const getUserRef = (userId: string) => getDocumentRef(caller.companyId, `users/${userId}`);

  return firestore.runTransaction(async (transaction) => {
    const customer = await requireDocument(customerRef, customerSchema, transaction);
    const newOwner = await requireDocument(getUserRef(ownerId), userSchema, transaction);
    const owner = customer.ownerId ? await readDocument(getUserRef(customer.ownerId), userSchema, transaction) : null;
    if (!canReassignFrom(caller, owner) || !isManagerOf(caller, newOwner)) {
      throw new AppError('forbidden', 'The caller must manage both the current owner and the new owner');
    }
    if (customer.ownerId !== ownerId) {
      transaction.update(customerRef, { ownerId, updatedAt: FieldValue.serverTimestamp() });
    }
    return null;
  });
});

async function releaseRecords(companyId: string, collection: string, ownerId: string): Promise<void> {
  const query = queryOwnedRecords({ collection, ownerId });
  const releasedCount = await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(buildQuery(companyId, query).limit(query.pageSize));
    for (const snapshot of docs) {
      // The release is the panel's own change, so it neither causes a conflict nor hides an agent's earlier edit.
      const times = isEditedByAgent(snapshot.data()) ? { updatedAt: FieldValue.serverTimestamp() } : PANEL_WRITE_TIMES;
      transaction.update(snapshot.ref, { ownerId: null, ...times });
    }
    return docs.length;
  });
  if (releasedCount === query.pageSize) await releaseRecords(companyId, collection, ownerId);
}

/** Customers belong to no department, so only leaving the company frees them. */
export async function releaseCustomerRecords({ companyId, userId, isRemoved }: MembershipLoss): Promise<void> {
  if (!isRemoved) return;
  await releaseRecords(companyId, 'customers', userId);
  await releaseRecords(companyId, 'proposals', userId);
}
