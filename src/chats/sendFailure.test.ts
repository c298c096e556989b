import { expect, test } from 'vitest';
import { getSendFailure } from './sendFailure';

test('losing the chat is the cause, whatever the last error was', () => {
  expect(getSendFailure({ kind: 'text', errorCode: 'unavailable', isOwner: false })).toBe('notOwner');
});

test.each([
  ['text', 'unavailable', 'unreachable'],
  ['text', 'forbidden', null],
  ['product', 'forbidden', 'productChanged'],
  ['file', 'not_found', 'fileMissing'],
  ['file', 'not_configured', 'filesNotSetUp'],
  ['file', 'too_large', 'fileRefused'],
  ['file', null, null],
])('the owner’s %s message that failed with %s has the cause %s', (kind, errorCode, expectedFailure) => {
  expect(getSendFailure({ kind, errorCode, isOwner: true })).toBe(expectedFailure);
});
