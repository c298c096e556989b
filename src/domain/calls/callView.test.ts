import { describe, expect, test } from 'vitest';
import { buildCall, buildOutgoingCall, NOW } from '@test/support/callFixtures';
import { buildAudiences, getCallView, getConnectedTeammateId, getTransferorId } from './callView';
import { transferCall } from './transitions';

const unansweredInternalCall = buildOutgoingCall({
  fromNumber: '101',
  remoteNumber: '102',
  calleeId: 'emre',
  departmentId: null,
  endedAt: NOW,
  outcome: 'no_answer',
});

test.each([
  ['deniz', { direction: 'out', outcome: 'no_answer', remoteNumber: '102', teammateId: 'emre' }],
  ['emre', { direction: 'in', outcome: 'missed', remoteNumber: '101', teammateId: 'deniz' }],
])('%s sees their own end of an internal call', (viewerId, expected) => {
  expect(getCallView(unansweredInternalCall, viewerId)).toEqual(expected);
});

test('an unanswered internal call is missed only for its callee', () => {
  expect(buildAudiences(unansweredInternalCall)).toEqual({
    all: ['@deniz', '@emre'],
    incoming: ['@emre'],
    outgoing: ['@deniz'],
    missed: ['@emre'],
  });
});

test('a transferred call is listed for its department and both agents', () => {
  const call = buildCall({ outcome: 'transferred', participantIds: ['deniz', 'zeynep'] });
  const expectedKeys = ['sales', '@deniz', '@zeynep'];
  expect(buildAudiences(call)).toEqual({ all: expectedKeys, incoming: expectedKeys, outgoing: [], missed: [] });
});

describe.each([
  { transferorId: 'deniz', remainingId: 'emre', expectedView: { direction: 'out', remoteNumber: '102' } },
  { transferorId: 'emre', remainingId: 'deniz', expectedView: { direction: 'in', remoteNumber: '101' } },
])('an internal call that $transferorId transferred', ({ transferorId, remainingId, expectedView }) => {
  const liveCall = { ...unansweredInternalCall, answeredAt: NOW, endedAt: null, connectedUserIds: ['deniz', 'emre'] };
  const call = transferCall(liveCall, transferorId, 'zeynep', NOW);

  test('shows its recipient the teammate who remained', () => {
    expect(getCallView(call, 'zeynep')).toEqual({ ...expectedView, outcome: 'transferred', teammateId: remainingId });
  });

  test('connects the remaining teammate to the recipient', () => {
    expect(getConnectedTeammateId(call, remainingId)).toBe('zeynep');
  });

  test('names its transferor', () => {
    expect(getTransferorId(call)).toBe(transferorId);
  });
});
