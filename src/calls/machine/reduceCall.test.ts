import { describe, expect, test } from 'vitest';
import { canCompleteTransfer, getAudioMode, getLegMedia } from './liveCall';
import { reduceCall } from './reduceCall';

const NOW = 1_000;
const PARTY = { callId: 'log', departmentId: 'sales', number: '+905551112233', name: 'Ayşe Demir' };

const buildConnected = (legId: string) => ({ type: 'connected', legId, isRecorded: false });
const buildEnded = (legId: string, sipStatus = null) => ({ type: 'ended', legId, sipStatus, isFault: false });
const buildResult = (result: string) => ({ type: 'transferFinished', legId: 'caller', result });

const RINGING = [{ type: 'invited', legId: 'caller', party: PARTY }];
const TALKING = [...RINGING, { type: 'answer' }, buildConnected('caller')];
const DIALING = [{ type: 'dial', legId: 'callee', number: '+905550000000', name: null }];
const CALLING_TEAMMATE = [...TALKING, { type: 'startTransfer', legId: 'teammate', number: '102', name: 'Emre' }];
const CONSULTING = [...CALLING_TEAMMATE, buildConnected('teammate')];
const COMPLETING = [...CONSULTING, { type: 'completeTransfer' }];
const TRANSFER_REPORT = { type: 'reportTransfer', callId: 'log', consultationCallId: 'teammate' };

/** Returns the last transition. */
function applyEvents(...events) {
  return events.reduce(({ call }, event) => reduceCall(call, event, NOW), { call: null, effects: [] });
}

describe('an incoming call', () => {
  test('is answered once when Answer is tapped twice', () => {
    expect(applyEvents(...RINGING, { type: 'answer' }).effects).toEqual([{ type: 'answer', legId: 'caller' }]);
    expect(applyEvents(...RINGING, { type: 'answer' }, { type: 'answer' }).effects).toEqual([]);
  });

  test('has no conclusion when it is declined', () => {
    expect(applyEvents(...RINGING, { type: 'hangUp' })).toEqual({
      call: null,
      effects: [{ type: 'end', legId: 'caller' }],
    });
  });

  test('concludes with its log when the user hangs up', () => {
    const { effects } = applyEvents(...TALKING, { type: 'hangUp' });
    expect(effects).toContainEqual({ type: 'conclude', callId: 'log', isByUser: true });
  });

  test('is refused while the line is busy', () => {
    const { call, effects } = applyEvents(...TALKING, { type: 'invited', legId: 'second', party: PARTY });
    expect(call.leg.id).toBe('caller');
    expect(effects).toEqual([{ type: 'end', legId: 'second' }]);
  });

  test('replaces a failed call that is still on screen', () => {
    const { call } = applyEvents(...DIALING, buildEnded('callee', 486), ...RINGING);
    expect(call).toMatchObject({ leg: { phase: 'incoming' }, failure: null });
  });

  test('is reported as dropped when a fault ends it', () => {
    const { effects } = applyEvents(...TALKING, { ...buildEnded('caller'), isFault: true });
    expect(effects[0]).toMatchObject({ type: 'notify', notice: 'dropped' });
  });

  describe('after an INVITE with Replaces', () => {
    const party = { callId: null, departmentId: null, number: '+905559998877', name: 'Mert' };
    const replaced = { type: 'replaced', legId: 'caller', party };
    const buildIdentified = (loggedParty) => ({ type: 'identified', legId: 'caller', party: loggedParty });

    test('marks the log of the previous party as stale', () => {
      expect(applyEvents(...TALKING, replaced).call.leg.hasStaleLog).toBe(true);
    });

    test('ignores an update of the stale log', () => {
      const { call } = applyEvents(...TALKING, replaced, buildIdentified({ number: '102', name: 'Emre' }));
      expect(call.leg).toMatchObject({ number: party.number, name: 'Mert' });
    });

    test('follows the log that the server names for the new party', () => {
      const { call } = applyEvents(...TALKING, replaced, buildIdentified({ callId: 'held' }));
      expect(call.leg).toMatchObject({ callId: 'held', hasStaleLog: false });
    });
  });

  test('takes the new party without ringing when it is replaced', () => {
    const party = { ...PARTY, callId: null, number: '+905552223344', name: 'Mert' };
    const { call } = applyEvents(...TALKING, { type: 'replaced', legId: 'caller', party });
    expect(call.leg).toMatchObject({ phase: 'connected', callId: 'log', name: 'Mert' });
  });
});

describe('an outgoing call', () => {
  test.each([
    [486, 'busy'],
    [480, 'unreachable'],
    [404, 'not_found'],
    [408, 'no_answer'],
    [487, 'no_answer'],
    [null, 'unreachable'],
  ])('announces SIP status %s as %s', (sipStatus, failure) => {
    expect(applyEvents(...DIALING, buildEnded('callee', sipStatus)).effects).toEqual([{ type: 'announce', failure }]);
  });

  test('announces nothing when the user cancels it', () => {
    expect(applyEvents(...DIALING, { type: 'hangUp' }).effects).toEqual([{ type: 'end', legId: 'callee' }]);
  });

  test('plays the ringback tone only until the network sends its own audio', () => {
    const ringing = { type: 'progressed', legId: 'callee', hasEarlyMedia: false };
    expect(getAudioMode(applyEvents(...DIALING, ringing).call)).toBe('ringback');
    expect(getAudioMode(applyEvents(...DIALING, { ...ringing, hasEarlyMedia: true }, ringing).call)).toBe('call');
  });
});

describe('an attended transfer', () => {
  test('holds the caller and not the teammate, even when it starts on hold', () => {
    const { call } = applyEvents(...TALKING, { type: 'setHeld', isHeld: true }, CALLING_TEAMMATE.at(-1));
    expect(getLegMedia(call, call.leg).isHeld).toBe(true);
    expect(getLegMedia(call, call.consultation).isHeld).toBe(false);
  });

  test.each([
    ['is cancelled', [...CALLING_TEAMMATE, { type: 'cancelTransfer' }]],
    ['finds the teammate busy', [...CALLING_TEAMMATE, buildEnded('teammate', 486)]],
    ['loses the teammate', [...CONSULTING, buildEnded('teammate')]],
    ['fails after losing the teammate', [...COMPLETING, buildEnded('teammate'), buildResult('failed')]],
  ])('resumes the caller when it %s', (_, events) => {
    const { call } = applyEvents(...events);
    expect(call.consultation).toBeNull();
    expect(getLegMedia(call, call.leg).isHeld).toBe(false);
  });

  test('cannot be completed after the caller leaves', () => {
    const { call, effects } = applyEvents(...CONSULTING, buildEnded('caller'), { type: 'completeTransfer' });
    expect(canCompleteTransfer(call)).toBe(false);
    expect(effects).toEqual([]);
  });

  test.each([
    ['the final NOTIFY arrives', [buildResult('succeeded')]],
    ['the BYE precedes the NOTIFY', [buildEnded('teammate'), buildResult('succeeded')]],
    ['only the BYE arrives', [buildEnded('teammate'), buildResult('unconfirmed')]],
    ['the PBX releases both legs', [buildEnded('caller'), buildEnded('teammate')]],
  ])('is reported when %s', (_, events) => {
    const { call, effects } = applyEvents(...COMPLETING, ...events);
    expect(call).toBeNull();
    expect(effects).toContainEqual(TRANSFER_REPORT);
  });

  test.each(['failed', 'unconfirmed'])(
    'brings the caller back when its result is %s and both legs are up',
    (result) => {
      const { call, effects } = applyEvents(...COMPLETING, buildResult(result));
      expect(call).toMatchObject({ leg: { phase: 'connected' }, consultation: null, isHeld: false });
      expect(effects).toMatchObject([
        { type: 'end', legId: 'teammate' },
        { type: 'notify', notice: 'transferFailed' },
      ]);
    },
  );
});
