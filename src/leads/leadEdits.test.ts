import { describe, expect, test } from 'vitest';
import { planReplay } from '@/sync/queuedEdit';
import { buildFollowUpEdit, buildStatusEdit, canResendEdit } from './leadEdits';

const lead = { id: 'gokhan', status: 'qualified', assigneeId: 'deniz', followUpAt: null };
const replayEdit = (edit, serverFields) => planReplay({ id: 'edit', ...edit }, serverFields);

test('a status step claims an unowned lead', () => {
  const unownedLead = { ...lead, status: 'new', assigneeId: null };
  expect(replayEdit(buildStatusEdit(unownedLead, 'deniz', 'contacted'), unownedLead)).toMatchObject({
    fields: { status: 'contacted', assigneeId: 'deniz' },
  });
});

test('the same step by a colleague is a conflict', () => {
  const edit = buildStatusEdit({ ...lead, status: 'new', assigneeId: null }, 'deniz', 'contacted');
  expect(replayEdit(edit, { status: 'contacted', assigneeId: 'emre' }).result).toBe('conflict');
});

test('closing a lead removes its follow-up and reminder', () => {
  expect(replayEdit(buildStatusEdit(lead, 'deniz', 'won'), { ...lead, followUpAt: 5 })).toMatchObject({
    fields: { followUpAt: null, reminderAt: null },
  });
});

describe('Keep mine', () => {
  const lostEdit = buildStatusEdit(lead, 'deniz', 'lost');
  const followUpEdit = buildFollowUpEdit(lead, 'deniz', 5);

  test.each([
    ['a step on a lead that became unowned', lostEdit, { assigneeId: null }, true],
    ['a step on a reassigned lead', lostEdit, { assigneeId: 'emre' }, false],
    ['a step that no longer follows the status', lostEdit, { status: 'won' }, false],
    ['a follow-up over another one', followUpEdit, { followUpAt: 9 }, true],
    ['a follow-up on a closed lead', followUpEdit, { status: 'won' }, false],
  ])('for %s', (_, edit, serverChanges, expected) => {
    expect(canResendEdit(edit, { ...lead, ...serverChanges }, 'deniz')).toBe(expected);
  });
});
