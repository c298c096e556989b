import { expect, test } from 'vitest';
import { getPresence } from './presence';

const user = { isOnline: true, availability: 'available', activeCall: null };

test('a user with an active call is on a call', () => {
  expect(getPresence({ ...user, activeCall: { callId: 'call', expiresAt: 2000 } }, 1000)).toBe('on_call');
});

test('an expired active call is ignored', () => {
  expect(getPresence({ ...user, activeCall: { callId: 'call', expiresAt: 500 } }, 1000)).toBe('available');
});

test('a disconnected user is offline even when marked available', () => {
  expect(getPresence({ ...user, isOnline: false }, 1000)).toBe('offline');
});
