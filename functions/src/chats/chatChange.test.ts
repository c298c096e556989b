import { expect, test } from 'vitest';
import { decideChatAlert, describeChatEvent, getUnansweredSince, isAlertCurrent } from './chatChange';

const BOT = { departmentId: 'sales', status: 'bot', assigneeId: null, statusChangedBy: null, unread: 0, preview: null };
const WAITING = { ...BOT, status: 'waiting' };
const OWNED = { ...BOT, status: 'mine', assigneeId: 'deniz', statusChangedBy: 'deniz' };
const CLOSED = { ...OWNED, status: 'closed' };

const addMessage = (chat, sender: string) => ({ ...chat, unread: 1, preview: { sender, messageId: 'm1' } });

test.each([
  ['handed_off', BOT, WAITING],
  ['took_over_from_bot', BOT, OWNED],
  ['took_over', WAITING, OWNED],
  ['handed_back', OWNED, { ...WAITING, statusChangedBy: 'deniz' }],
  ['assigned', OWNED, { ...OWNED, assigneeId: 'emre' }],
  ['moved', OWNED, { ...WAITING, departmentId: 'support', statusChangedBy: 'deniz' }],
  ['released', OWNED, WAITING],
  ['closed', OWNED, CLOSED],
  ['reopened', CLOSED, WAITING],
])('describes a change as %s', (expected, before, after) => {
  expect(describeChatEvent(before, after).type).toBe(expected);
});

test.each([
  ['a take-over', WAITING, OWNED],
  ['a closing', OWNED, CLOSED],
  ['a message from the bot', BOT, addMessage(BOT, 'bot')],
  ['a message to the bot', BOT, addMessage(BOT, 'visitor')],
  ['a further message in the queue', WAITING, addMessage(WAITING, 'visitor')],
  ['a reply of the owner', OWNED, addMessage(OWNED, 'agent')],
  ['a read mark', addMessage(OWNED, 'visitor'), { ...addMessage(OWNED, 'visitor'), unread: 0 }],
])('%s alerts nobody', (_, before, after) => {
  expect(decideChatAlert(before, after)).toBeNull();
});

test('the alert of a previous owner is not current', () => {
  const alert = { kind: 'chat_message', departmentId: 'sales', userId: 'emre' };
  expect(isAlertCurrent(alert, addMessage(OWNED, 'visitor'))).toBe(false);
});

test('the alert of a previous department is not current', () => {
  expect(isAlertCurrent({ kind: 'chat_waiting', departmentId: 'support', userId: 'zeynep' }, WAITING)).toBe(false);
});

test.each([
  ['ends the wait', { unansweredSince: 10, lastMessageAt: 10 }, null],
  ['restarts the wait at a later message', { unansweredSince: 10, lastMessageAt: 30 }, 30],
  ['never starts a wait', { unansweredSince: null, lastMessageAt: 30 }, null],
  ['keeps a wait that began after it', { unansweredSince: 25, lastMessageAt: 30 }, 25],
])('a reply %s', (_, times, expected) => {
  expect(getUnansweredSince({ ...addMessage(OWNED, 'visitor'), ...times }, { sentAt: 20 })).toBe(expected);
});
