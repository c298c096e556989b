import { sortBy } from 'es-toolkit';
import type { Customer } from '@/domain/customers/customer';
import { getSectionLetter } from '@/domain/customers/sortKey';

export type DirectoryRow = { id: string } & (
  { kind: 'letter' | 'previousLetter'; letter: string } | { kind: 'customer'; customer: Customer }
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

export function getRowLetter(row: DirectoryRow): string {
  return row.kind === 'customer' ? getSectionLetter(row.customer.sortKey) : row.letter;
}

/** Puts a header before each letter of the ordered `customers`. After a jump, a first row leads to `previousLetter`. */
export function buildDirectoryRows(customers: readonly Customer[], previousLetter?: string): DirectoryRow[] {
  const letters = customers.map(({ sortKey }) => getSectionLetter(sortKey));
  const rows = customers.flatMap((customer, index): DirectoryRow[] => {
    const letter = getSectionLetter(customer.sortKey);
    const row = toCustomerRow(customer);
    return letter === letters[index - 1] ? [row] : [{ id: `letter/${letter}`, kind: 'letter', letter }, row];
  });
  return previousLetter ? [{ id: 'letter/previous', kind: 'previousLetter', letter: previousLetter }, ...rows] : rows;
}
