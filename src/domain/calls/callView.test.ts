import { describe, expect, test } from 'vitest';
import { buildCall, buildOutgoingCall, NOW } from '@test/support/callFixtures';
import { buildAudiences, findOtherAgent, getCallView, getConnectedTeammateId } from './callView';
import { transferCall } from './transitions';

const unansweredInternalCall = buildOutgoingCall({
  fromNumber: '101',
  remoteNumber: '102',
  calleeId: 'emre',
  departmentId: null,
  endedAt: NOW,
  outcome: 'no_answer',
});
const liveInternalCall = {
  ...unansweredInternalCall,
  answeredAt: NOW,
  endedAt: null,
  connectedUserIds: ['deniz', 'emre'],
};

const EXTENSIONS = { emre: '102', burak: '104', zeynep: '105' };

function applyTransfers(initialCall, ...userIdPairs) {
  return userIdPairs
    .map(([fromUserId, toUserId]) => ({ fromUserId, toUserId, toExtension: EXTENSIONS[toUserId] }))
    .reduce((call, transfer) => transferCall(call, transfer, NOW), initialCall);
}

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
  const call = applyTransfers(liveInternalCall, [transferorId, 'zeynep']);

  test('shows its recipient the teammate who remained', () => {
    expect(getCallView(call, 'zeynep')).toEqual({ ...expectedView, outcome: 'transferred', teammateId: remainingId });
  });

  test('connects the remaining teammate to the recipient', () => {
    expect(getConnectedTeammateId(call, remainingId)).toBe('zeynep');
  });

  test('names its transferor', () => {
    expect(findOtherAgent(call, 'zeynep')).toEqual({ relation: 'from', userId: transferorId });
  });
});

test.each([
  ['zeynep', { direction: 'out', remoteNumber: '102', teammateId: 'emre' }],
  ['burak', { direction: 'in', remoteNumber: '105', teammateId: 'zeynep' }],
])('after both ends transfer an internal call, %s sees the teammate whom they joined', (viewerId, expected) => {
  const call = applyTransfers(liveInternalCall, ['deniz', 'zeynep'], ['emre', 'burak']);
  expect(getCallView(call, viewerId)).toMatchObject(expected);
});

test.each([
  ['deniz', { relation: 'to', userId: 'emre' }],
  ['emre', { relation: 'to', userId: 'zeynep' }],
  ['zeynep', { relation: 'from', userId: 'emre' }],
  ['selin', { relation: 'to', userId: 'zeynep' }],
])('after two transfers of an outside call, %s sees the agent %o', (viewerId, expected) => {
  const call = applyTransfers(buildCall({ userId: 'deniz' }), ['deniz', 'emre'], ['emre', 'zeynep']);
  expect(findOtherAgent(call, viewerId)).toEqual(expected);
});

test('a repeated transfer report is stored once', () => {
  expect(applyTransfers(liveInternalCall, ['deniz', 'zeynep'], ['deniz', 'zeynep']).transfers).toHaveLength(1);
});
