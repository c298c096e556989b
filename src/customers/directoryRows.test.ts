import { expect, test } from 'vitest';
import { buildSortKey, getSectionStartKey } from '@/domain/customers/sortKey';
import { buildDirectoryRows, orderCustomers } from './directoryRows';

const createCustomer = (name: string, deleted = false) => ({ id: name, sortKey: buildSortKey(name), deleted });

test('each letter gets one header', () => {
  const rows = buildDirectoryRows(['Can', 'Cem', 'Çağla'].map((name) => createCustomer(name)));
  expect(rows.map((row) => row.letter ?? row.id)).toEqual(['C', 'Can', 'Cem', 'Ç', 'Çağla']);
});

test('edited customers are put back in the range and order of the query', () => {
  const customers = [
    createCustomer('Ömer'),
    createCustomer('Ali'),
    createCustomer('Pelin', true),
    createCustomer('Oya'),
  ];
  expect(orderCustomers(customers, getSectionStartKey('O')).map(({ id }) => id)).toEqual(['Oya', 'Ömer']);
});

test('a list that starts mid-alphabet leads back to the previous letter', () => {
  expect(buildDirectoryRows([createCustomer('Oya')], 'M')[0]).toMatchObject({ kind: 'previousLetter', letter: 'M' });
});
