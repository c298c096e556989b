import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createStrictSecureStore } from '@test/doubles/strictSecureStore';
import { createChunkedStorage } from './chunkedStorage';

const AUTH_KEY = 'firebase:authUser:key:[DEFAULT]';

test('reads back the last value written, whatever its length', async () => {
  const valueArbitrary = fc.string({ unit: 'grapheme', maxLength: 1500, size: 'max' });
  await fc.assert(
    fc.asyncProperty(valueArbitrary, valueArbitrary, async (firstValue, secondValue) => {
      const storage = createChunkedStorage(createStrictSecureStore());
      await Promise.all([storage.setItem(AUTH_KEY, firstValue), storage.setItem(AUTH_KEY, secondValue)]);
      expect(await storage.getItem(AUTH_KEY)).toBe(secondValue);
    }),
    { numRuns: 20 },
  );
});

test('an interrupted write leaves the previous value intact', async () => {
  const store = createStrictSecureStore();
  const storage = createChunkedStorage(store);
  await storage.setItem(AUTH_KEY, 'a'.repeat(2000));

  store.failAfterWrites(2);
  await expect(storage.setItem(AUTH_KEY, 'b'.repeat(2000))).rejects.toThrow();

  expect(await storage.getItem(AUTH_KEY)).toBe('a'.repeat(2000));
});

test('removing a value removes all its chunks', async () => {
  const store = createStrictSecureStore();
  const storage = createChunkedStorage(store);
  await storage.setItem(AUTH_KEY, 'a'.repeat(3000));
  await storage.setItem(AUTH_KEY, 'b'.repeat(1000));

  await storage.removeItem(AUTH_KEY);

  expect(store.entries.size).toBe(0);
});
