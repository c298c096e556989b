import { FieldValue } from 'firebase-admin/firestore';
import { reassignCustomerAction } from '@/domain/customers/actions';
import { customerSchema } from '@/domain/customers/customer';
import { canReassignFrom, isManagerOf } from '@/domain/customers/record';
import { userSchema } from '@/domain/directory/user';
import { AppError } from '@/domain/errors';
import { handleAction } from '../core/callable';
import { firestore, getDocumentRef, requireDocument } from '../core/firestore';
import type { MembershipLoss } from '../core/serverModule';
import { getUserRef, readUser } from '../core/users';
import { releaseRecords } from '../panel/recordStore';
import { queryOwnedRecords } from './queries';

export const reassignCustomer = handleAction(reassignCustomerAction, ({ customerId, ownerId }, caller) => {
  const customerRef = getDocumentRef(caller.companyId, `customers/${customerId}`);

  return firestore.runTransaction(async (transaction) => {
    const customer = await requireDocument(customerRef, customerSchema, transaction);
    const newOwner = await requireDocument(getUserRef(caller.companyId, ownerId), userSchema, transaction);
    const owner = await readUser(caller.companyId, customer.ownerId, transaction);
    if (!canReassignFrom(caller, owner) || !isManagerOf(caller, newOwner)) {
      throw new AppError('forbidden', 'The caller must manage both the current owner and the new owner');
    }
    if (customer.ownerId !== ownerId) {
      transaction.update(customerRef, { ownerId, updatedAt: FieldValue.serverTimestamp() });
    }
    return null;
  });
});

/** Customers belong to no department, so only leaving the company frees them. */
export async function releaseCustomerRecords({ companyId, userId, isRemoved }: MembershipLoss): Promise<void> {
  if (!isRemoved) return;
  for (const collection of ['customers', 'proposals']) {
    await releaseRecords(companyId, queryOwnedRecords({ collection, ownerId: userId }), 'ownerId');
  }
}
