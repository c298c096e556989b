import { expect, test } from 'vitest';
import { sumByCurrency } from './proposal';

test('totals are exact and never mix currencies', () => {
  const values = [
    { amount: '0.10', currency: 'TRY' },
    { amount: '999999999999.99', currency: 'EUR' },
    { amount: '0.20', currency: 'TRY' },
    { amount: '0.02', currency: 'EUR' },
  ];
  expect(sumByCurrency(values)).toEqual([
    { amount: '1000000000000.01', currency: 'EUR' },
    { amount: '0.30', currency: 'TRY' },
  ]);
});
