import fc from 'fast-check';
import { expect, test } from 'vitest';
import { idSchema } from '../fields';
import { buildEmptyThread, getRecipient } from './thread';

const distinctIds = fc.uniqueArray(fc.stringMatching(/^[a-c][a-c.:@_-]{0,63}$/), { minLength: 3, maxLength: 3 });
const getDirectId = (userId: string, id: string) => buildEmptyThread(userId, { kind: 'user', id }).id;

test('both members derive the same direct thread id', () => {
  fc.assert(fc.property(distinctIds, ([first, second]) => getDirectId(first, second) === getDirectId(second, first)));
});

test('different pairs derive different direct thread ids', () => {
  fc.assert(
    fc.property(distinctIds, ([first, second, third]) => getDirectId(first, second) !== getDirectId(first, third)),
  );
});

test('the longest user ids give a valid thread id', () => {
  expect(idSchema.safeParse(getDirectId('a'.repeat(64), 'b'.repeat(64))).success).toBe(true);
});

test('every member of a department derives the same thread', () => {
  const recipient = { kind: 'department', id: 'sales' };
  expect(buildEmptyThread('deniz', recipient)).toEqual(buildEmptyThread('emre', recipient));
});

test.each(['user', 'department'])('a thread gives back the %s that it was built for', (kind) => {
  const recipient = { kind, id: 'ankara' };
  expect(getRecipient(buildEmptyThread('deniz', recipient), 'deniz')).toEqual(recipient);
});
