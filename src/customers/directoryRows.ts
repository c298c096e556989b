import { sortBy } from 'es-toolkit';
import type { Customer } from '@/domain/customers/customer';
import { getSectionLetter } from '@/domain/customers/sortKey';

export type DirectoryRow = { id: string } & (
  { kind: 'letter'; letter: string } | { kind: 'customer'; customer: Customer }
);

/** Restores the query's filter and order, which queued edits and cached items do not follow. */
export function orderCustomers(customers: readonly Customer[], startKey = ''): Customer[] {
  return sortBy(
    customers.filter(({ deleted, sortKey }) => !deleted && sortKey >= startKey),
    ['sortKey', 'id'],
  );
}

export function toCustomerRow(customer: Customer): DirectoryRow {
  return { id: customer.id, kind: 'customer', customer };
}

/** Puts a header before each letter's first customer. `customers` must be in order. */
export function buildDirectoryRows(customers: readonly Customer[]): DirectoryRow[] {
  const letters = customers.map(({ sortKey }) => getSectionLetter(sortKey));
  return customers.flatMap((customer, index): DirectoryRow[] => {
    const letter = getSectionLetter(customer.sortKey);
    const row = toCustomerRow(customer);
    return letter === letters[index - 1] ? [row] : [{ id: `letter/${letter}`, kind: 'letter', letter }, row];
  });
}
