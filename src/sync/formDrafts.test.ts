import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { reloadScopedStores } from '@/session/scopedStore';
import { wipeUserStorage } from '@/session/userStorage';
import { startQueueSession } from '@test/doubles/queueSession';
import { applyFormDraft, buildFormDraft, getFormDraft, setFormDraft } from './formDrafts';

vi.useFakeTimers();

const schema = z.object({ name: z.string().min(1), phones: z.array(z.object({ number: z.string() })) });
const RECORD = { id: 'ayse', name: 'Ayşe', phones: ['+905551112233'] };
const INITIAL_VALUES = { name: 'Ayşe', phones: [{ number: '+90 555 111 22 33' }] };
const DRAFT = { values: { name: 'Ayşe Demir' }, base: { name: 'Ayşe' } };

describe('buildFormDraft', () => {
  test('an unchanged form has no draft', () => {
    expect(buildFormDraft(structuredClone(INITIAL_VALUES), INITIAL_VALUES, RECORD)).toBeNull();
  });

  test('the draft of an edit holds the changed fields and their values in the record', () => {
    expect(buildFormDraft({ ...INITIAL_VALUES, name: 'Ayşe Demir' }, INITIAL_VALUES, RECORD)).toEqual(DRAFT);
  });

  test('the draft of a new record also holds its prefilled fields', () => {
    const values = { ...INITIAL_VALUES, name: 'Oya' };
    expect(buildFormDraft(values, INITIAL_VALUES, null)).toEqual({ values, base: {} });
  });
});

describe('applyFormDraft', () => {
  test('any input, valid or not, is restored as typed', () => {
    const typedValues = fc.record({
      name: fc.string({ unit: 'binary' }),
      phones: fc.array(fc.record({ number: fc.string() })),
    });
    fc.assert(
      fc.property(typedValues, fc.constantFrom(RECORD, null), (values, original) => {
        const storedDraft = JSON.parse(JSON.stringify(buildFormDraft(values, INITIAL_VALUES, original)));
        expect(applyFormDraft(storedDraft, INITIAL_VALUES, schema)).toEqual(values);
      }),
    );
  });

  test('a field that was not edited shows the record’s latest value', () => {
    expect(applyFormDraft(DRAFT, { name: 'Ayşe', phones: [] }, schema)).toEqual({ name: 'Ayşe Demir', phones: [] });
  });

  test('a draft that the record already holds is not restored', () => {
    expect(applyFormDraft(DRAFT, { ...INITIAL_VALUES, name: 'Ayşe Demir' }, schema)).toBeNull();
  });

  test('a draft with a value of the wrong type is not restored', () => {
    expect(applyFormDraft({ values: { phones: '0555' }, base: {} }, INITIAL_VALUES, schema)).toBeNull();
  });
});

describe('a stored draft', () => {
  test('survives a restart', async () => {
    const { restartApp } = await startQueueSession();
    setFormDraft('customers/ayse', DRAFT);
    await restartApp();
    expect(getFormDraft('customers/ayse')).toEqual(DRAFT);
  });

  test('ends with the session', async () => {
    const { storage } = await startQueueSession();
    setFormDraft('customers/ayse', DRAFT);
    await wipeUserStorage();
    reloadScopedStores();
    expect(getFormDraft('customers/ayse')).toBeNull();
    expect(storage.entries.size).toBe(0);
  });
});
