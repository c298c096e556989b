import { expect, test } from 'vitest';
import { buildCall, buildOutgoingCall, NOW } from '@test/support/callFixtures';
import { buildAudiences, getCallView } from './callView';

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
