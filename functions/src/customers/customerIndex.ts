import { mapValues, pickBy } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { buildCustomerIndexFields, CUSTOMER_COUNTS_PATH, type CustomerContact } from '@/domain/customers/customer';
import { getSectionLetter } from '@/domain/customers/sortKey';
import { getDocumentRef } from '../core/firestore';

// A count aggregation costs more as the directory grows, so the counts are incremented instead. Each customer stores
// the letter that it is counted under, written in the same transaction, which makes a repeated update harmless.

/** Returns the fields that the server derives from a customer's normalized details. */
export function deriveCustomerFields(customer: CustomerContact & { deleted: boolean }) {
  const indexFields = buildCustomerIndexFields(customer);
  return { ...indexFields, countedLetter: customer.deleted ? null : getSectionLetter(indexFields.sortKey) };
}

type CountedFields = { countedLetter?: string | null } | undefined;

/** Moves each changed customer from its previous `countedLetter` to its new one, in a single write. */
export function updateCustomerCounts(
  transaction: Transaction,
  companyId: string,
  changes: readonly { before: CountedFields; after: CountedFields }[],
): void {
  const deltaByLetter: Record<string, number> = {};
  function addDelta(letter: string | null | undefined, delta: number): void {
    if (letter) deltaByLetter[letter] = (deltaByLetter[letter] ?? 0) + delta;
  }
  for (const { before, after } of changes) {
    addDelta(before?.countedLetter, -1);
    addDelta(after?.countedLetter, 1);
  }
  const deltas = pickBy(deltaByLetter, (delta) => delta !== 0);
  if (Object.keys(deltas).length === 0) return;
  const countByLetter = mapValues(deltas, (delta = 0) => FieldValue.increment(delta));
  transaction.set(getDocumentRef(companyId, CUSTOMER_COUNTS_PATH), { countByLetter }, { merge: true });
}

/** Creates and counts a customer. It only writes, and `contact` must come from `normalizeContact`. */
export function createCustomer(
  transaction: Transaction,
  companyId: string,
  { id, contact, ownerId }: { id: string; contact: CustomerContact; ownerId: string | null },
): void {
  const now = FieldValue.serverTimestamp();
  const customer = { ...contact, ownerId, deleted: false, createdAt: now, updatedAt: now };
  const fields = { ...customer, ...deriveCustomerFields(customer) };
  transaction.create(getDocumentRef(companyId, `customers/${id}`), fields);
  updateCustomerCounts(transaction, companyId, [{ before: undefined, after: fields }]);
}
