import { expect, test } from 'vitest';
import { buildOutgoingCall, NOW } from '@test/support/callFixtures';
import { getReservation } from './reservation';

const expiresAt = NOW + 1000;
const live = buildOutgoingCall({ expiresAt });
const ended = buildOutgoingCall({ endedAt: NOW });
const held = buildOutgoingCall({ id: 'held', expiresAt });

test.each([
  ['a new call replaces the reservation of a held one', 'held', { before: null, after: live, held }, 'call'],
  ['renewing a call keeps the reservation of another', 'other', { before: live, after: live, held: null }, 'other'],
  ['ending a call releases its own reservation', 'call', { before: live, after: ended, held: null }, undefined],
  ['ending a call keeps the reservation of another', 'other', { before: live, after: ended, held: null }, 'other'],
  ['ending a consultation returns to the held call', 'call', { before: live, after: ended, held }, 'held'],
])('%s', (_title, callId, change, expectedCallId) => {
  expect(getReservation({ id: 'deniz', activeCall: { callId, expiresAt } }, change, NOW)?.callId).toBe(expectedCallId);
});
