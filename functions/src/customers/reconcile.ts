import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { customerSchema } from '@/domain/customers/customer';
import { sumByCurrency } from '@/domain/customers/proposal';
import { firestore, getDocumentRef, readCollectionGroup, readDocument, readQuery } from '../core/firestore';
import { deriveCustomerFields, updateCustomerCounts } from './customerIndex';
import {
  queryTotaledProposals,
  queryUnreconciledCustomers,
  queryUnreconciledProposals,
  queryUnreconciledProposalsOfCustomer,
} from './queries';

// A trigger would run once for every imported row. Instead, the rules make a phone's write set `needsReconcile`.
// The phone then asks for the reconciliation, and the sweep covers a phone that never gets to ask.

const storedCustomerSchema = customerSchema.extend({ countedLetter: z.string().nullish() });

/** Recomputes a customer's search fields, count and open proposal totals from the stored documents. Idempotent. */
export function reconcileCustomer(companyId: string, customerId: string): Promise<void> {
  const customerRef = getDocumentRef(companyId, `customers/${customerId}`);
  return firestore.runTransaction(async (transaction) => {
    const customer = await readDocument(customerRef, storedCustomerSchema, transaction);
    const [openProposals, unreconciledProposals] = await Promise.all([
      readQuery(companyId, queryTotaledProposals({ customerId }), transaction),
      readQuery(companyId, queryUnreconciledProposalsOfCustomer({ customerId }), transaction),
    ]);
    for (const { id } of unreconciledProposals) {
      transaction.update(getDocumentRef(companyId, `proposals/${id}`), { needsReconcile: false });
    }
    if (!customer) return;

    // `updatedAt` stays: the panel sees none of these fields, and a new time would make its next PUT conflict.
    const derivedFields = deriveCustomerFields(customer);
    transaction.update(customerRef, {
      ...derivedFields,
      openProposalCount: openProposals.length,
      openProposalTotals: sumByCurrency(openProposals),
      needsReconcile: false,
    });
    updateCustomerCounts(transaction, companyId, [{ before: customer, after: derivedFields }]);
  });
}

export async function reconcileFlaggedCustomers(): Promise<void> {
  const [customers, proposals] = await Promise.all([
    readCollectionGroup(queryUnreconciledCustomers({})),
    readCollectionGroup(queryUnreconciledProposals({})),
  ]);
  const targets = [
    ...customers.map(({ companyId, item }) => ({ companyId, customerId: item.id })),
    ...proposals.map(({ companyId, item }) => ({ companyId, customerId: item.customerId })),
  ];
  for (const target of uniqBy(targets, ({ companyId, customerId }) => `${companyId}/${customerId}`)) {
    await reconcileCustomer(target.companyId, target.customerId);
  }
}
