import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getLegMedia, isLineBusy, listOpenLegs } from './liveCall';
import { reduceCall } from './reduceCall';

const PARTY = { callId: 'log', departmentId: null, number: '101', name: null };
const NEW_LEG_EVENTS = ['invited', 'dial', 'startTransfer'];
/** Repeated types are drawn more often, so that sequences reach the end of a transfer. */
const EVENT_TYPES = [
  ...['invited', 'dial', 'answer', 'progressed', 'replaced', 'mediaChanged', 'setHeld', 'setMuted', 'sendTones'],
  ...['hangUp', 'cancelTransfer', 'ended', 'ended', 'transferFinished', 'transferFinished'],
  ...Array(4).fill(['connected', 'startTransfer', 'completeTransfer']).flat(),
];

const eventsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom(...EVENT_TYPES),
    target: fc.constantFrom('leg', 'leg', 'consultation', 'consultation', 'unknown'),
    sipStatus: fc.constantFrom(null, 404, 486),
    result: fc.constantFrom('succeeded', 'failed', 'unconfirmed'),
    isHeld: fc.boolean(),
    isMuted: fc.boolean(),
    isFault: fc.boolean(),
    hasEarlyMedia: fc.boolean(),
  }),
  { maxLength: 150, size: 'max' },
);

/** Calls `checkStep` with the states around, and the effects of, every step of random event sequences. */
function assertForEveryStep(checkStep) {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      let previousCall = null;
      events.forEach((fields, index) => {
        const legId = NEW_LEG_EVENTS.includes(fields.type) ? `leg-${index}` : previousCall?.[fields.target]?.id;
        const event = { ...fields, ...PARTY, party: PARTY, legId };
        const { call, effects } = reduceCall(previousCall, event, index);
        checkStep({ previousCall, event, call, effects });
        previousCall = call;
      });
    }),
  );
}

const listOpenLegIds = (call) => listOpenLegs(call).map(({ id }) => id);
const listLegIds = (items, type: string) => items.filter((item) => item.type === type).map(({ legId }) => legId);

test('the open legs are exactly those that were started and not ended', () => {
  assertForEveryStep(({ previousCall, event, call, effects }) => {
    const startedIds = [...listLegIds([event], 'invited'), ...listLegIds(effects, 'dial')];
    const endedIds = [...listLegIds([event], 'ended'), ...listLegIds(effects, 'end')];
    const expectedIds = [...listOpenLegIds(previousCall), ...startedIds].filter((id) => !endedIds.includes(id));
    expect(listOpenLegIds(call)).toEqual(expectedIds);
  });
});

test('at most one party can hear the user', () => {
  assertForEveryStep(({ call }) => {
    expect(listOpenLegs(call).filter((leg) => !getLegMedia(call, leg).isHeld).length).toBeLessThanOrEqual(1);
  });
});

test('a call without an open leg stays on screen only to show its failure', () => {
  assertForEveryStep(({ call }) => {
    expect(Boolean(call?.failure)).toBe(call !== null && !isLineBusy(call));
  });
});

test('a transfer is reported only after Complete, and frees the line', () => {
  let reportCount = 0;
  assertForEveryStep(({ previousCall, call, effects }) => {
    if (!effects.some(({ type }) => type === 'reportTransfer')) return;
    reportCount += 1;
    expect(previousCall.isCompletingTransfer).toBe(true);
    expect(call).toBeNull();
  });
  expect(reportCount).toBeGreaterThan(0);
});
