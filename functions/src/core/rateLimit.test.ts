import { expect, test } from 'vitest';
import { createRateLimiter } from './rateLimit';

test('refuses requests past the limit', () => {
  const tryAcquire = createRateLimiter(2, 1000);
  expect([tryAcquire('a', 0), tryAcquire('a', 1), tryAcquire('a', 2)]).toEqual([true, true, false]);
});

test('counts each key separately', () => {
  const tryAcquire = createRateLimiter(1, 1000);
  tryAcquire('a', 0);
  expect(tryAcquire('b', 1)).toBe(true);
});

test('accepts requests again in the next window', () => {
  const tryAcquire = createRateLimiter(1, 1000);
  tryAcquire('a', 0);
  expect(tryAcquire('a', 1000)).toBe(true);
});
