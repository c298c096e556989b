import { expect, test } from 'vitest';
import { formatCount } from './counts';

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '999+'],
  [2400, '999+'],
])('the count %i is shown as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});
