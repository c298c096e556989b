import { expect, test } from 'vitest';
import { planReplay } from '@/sync/queuedEdit';
import { buildOwnedRecordEdit } from './recordEdit';

const original = { name: 'Ayşe', email: 'ayse@site.example', phones: ['+905551112233'], ownerId: null };

function buildEdit(changes) {
  const { name, email, phones } = original;
  const values = { name, email, phones: [...phones], ...changes };
  return buildOwnedRecordEdit({ path: 'customers/ayse', customerId: 'ayse', original, values }, 'deniz');
}

test('saving an unchanged form neither writes nor claims', () => {
  expect(buildEdit({})).toBeNull();
});

test('an edit sends the changed fields and the claim', () => {
  expect(buildEdit({ name: 'Ayşe Demir' }).changes).toEqual({ name: 'Ayşe Demir', ownerId: 'deniz' });
});

test.each([
  ['another field', { email: 'new@site.example' }, 'apply'],
  ['the same field', { name: 'Ayşe Kaya' }, 'conflict'],
  ['the owner', { ownerId: 'emre' }, 'conflict'],
])('after a concurrent change of %s (%j) the result is %s', (_, serverChanges, expectedResult) => {
  expect(planReplay(buildEdit({ name: 'Ayşe Demir' }), { ...original, ...serverChanges }).result).toBe(expectedResult);
});
