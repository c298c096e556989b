import { expect, test } from 'vitest';
import { amountSchema } from './money';

test.each([
  ['1250.5', '1250.50'],
  [1250.5, '1250.50'],
  [0, '0.00'],
  [999_999_999_999.99, '999999999999.99'],
])('the amount %j is stored as %j', (amount, expected) => {
  expect(amountSchema.parse(amount)).toBe(expected);
});

test.each([0.1 + 0.2, '12.500', '1,5', -1, 1e21, null])('the amount %j is refused with an example', (amount) => {
  expect(amountSchema.safeParse(amount).error.issues[0].message).toContain('"1250.50"');
});
