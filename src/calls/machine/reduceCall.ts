import { getFailureOutcome } from '@/domain/calls/outcome';
import {
  canControlAudio,
  closeCall,
  createLeg,
  createOutgoingLeg,
  getForegroundLeg,
  isDialing,
  isLineBusy,
  listOpenLegs,
  type CallEffect,
  type CallEvent,
  type DialFailure,
  type Leg,
  type LiveCall,
  type Transition,
} from './liveCall';
import { abandonTransfer, completeTransfer, settleTransfer, startTransfer } from './transfer';

type EventOf<Type extends CallEvent['type']> = Extract<CallEvent, { type: Type }>;
type LegEvent = EventOf<'progressed' | 'connected' | 'replaced' | 'identified' | 'mediaChanged' | 'ended'>;

function moveTo(call: LiveCall | null, ...effects: CallEffect[]): Transition {
  return { call, effects };
}

function createCall(leg: Leg): LiveCall {
  return { leg, consultation: null, isCompletingTransfer: false, isHeld: false, isMuted: false, failure: null };
}

function updateLeg(call: LiveCall, leg: Leg, changes: Partial<Leg>): LiveCall {
  const updatedLeg = { ...leg, ...changes };
  return leg === call.leg ? { ...call, leg: updatedLeg } : { ...call, consultation: updatedLeg };
}

function getDialFailure(sipStatus: number | null): DialFailure {
  const outcome = sipStatus === null || sipStatus < 300 ? 'unreachable' : getFailureOutcome({ sipStatus });
  // A 487 that the user did not cause means that the PBX stopped ringing.
  return outcome === 'cancelled' ? 'no_answer' : outcome;
}

function handleLegEnd(call: LiveCall, leg: Leg, { sipStatus, isFault }: EventOf<'ended'>): Transition {
  const nextCall = updateLeg(call, leg, { phase: 'ended' });
  const failure = isDialing(leg) ? getDialFailure(sipStatus) : null;

  // A PBX may release either leg before it reports the transfer's result.
  if (call.isCompletingTransfer)
    return isLineBusy(nextCall) ? moveTo(nextCall) : settleTransfer(nextCall, 'unconfirmed');
  if (leg === call.consultation) {
    if (!failure) return abandonTransfer(nextCall, 'teammateLeft');
    return abandonTransfer(nextCall, failure === 'busy' ? 'teammateBusy' : 'teammateAway');
  }
  if (call.consultation) return moveTo(nextCall);
  if (failure) return moveTo({ ...nextCall, failure }, { type: 'announce', failure });
  return closeCall(nextCall, false, isFault ? [{ type: 'notify', notice: 'dropped', party: leg }] : []);
}

function handleLegEvent(call: LiveCall, event: LegEvent, now: number): Transition {
  const leg = listOpenLegs(call).find(({ id }) => id === event.legId);
  if (!leg) return moveTo(call);
  const changeLeg = (changes: Partial<Leg>) => moveTo(updateLeg(call, leg, changes));
  switch (event.type) {
    case 'progressed':
      if (leg.phase !== 'dialing' && leg.phase !== 'ringback') return moveTo(call);
      return changeLeg({ phase: event.hasEarlyMedia ? 'early_media' : 'ringback' });
    case 'connected':
      if (leg.phase === 'connected') return moveTo(call);
      return changeLeg({ phase: 'connected', connectedAt: now, isRecorded: event.isRecorded });
    case 'replaced': {
      // The new party's log is not readable until the server records the transfer, which `identified` then reports.
      // Only this app reports transfers, so after one from a desk phone the log stays stale.
      const { number, name } = event.party;
      return changeLeg({ number, name, hasStaleLog: leg.hasStaleLog || number !== leg.number });
    }
    case 'identified':
      if (leg.hasStaleLog && !event.party.callId) return moveTo(call);
      return changeLeg({ ...event.party, hasStaleLog: false });
    case 'mediaChanged':
      return event.isInterrupted === leg.isInterrupted
        ? moveTo(call)
        : changeLeg({ isInterrupted: event.isInterrupted });
    case 'ended':
      return handleLegEnd(call, leg, event);
  }
}

/** The state machine of the phone's one line. An event that does not apply to the current state changes nothing. */
export function reduceCall(call: LiveCall | null, event: CallEvent, now: number): Transition {
  if (event.type === 'invited') {
    if (isLineBusy(call)) return moveTo(call, { type: 'end', legId: event.legId });
    return moveTo(createCall(createLeg(event.legId, 'incoming', event.party)));
  }
  if (event.type === 'dial' && !isLineBusy(call))
    return moveTo(createCall(createOutgoingLeg(event)), { type: 'dial', legId: event.legId, number: event.number });
  if (!call) return moveTo(null);

  switch (event.type) {
    case 'dial':
      return moveTo(call);
    case 'answer':
      if (call.leg.phase !== 'incoming') return moveTo(call);
      return moveTo(updateLeg(call, call.leg, { phase: 'answering' }), { type: 'answer', legId: call.leg.id });
    case 'hangUp':
      // Ending the legs now would lose the result of a transfer that the PBX may already have made.
      return call.isCompletingTransfer ? moveTo(call) : closeCall(call, true);
    case 'setMuted':
      return moveTo({ ...call, isMuted: event.isMuted });
    case 'setHeld':
      return moveTo(canControlAudio(call) ? { ...call, isHeld: event.isHeld } : call);
    case 'sendTones':
      if (!canControlAudio(call)) return moveTo(call);
      return moveTo(call, { type: 'sendTones', legId: getForegroundLeg(call).id, tones: event.tones });
    case 'startTransfer':
      return startTransfer(call, createOutgoingLeg(event));
    case 'cancelTransfer':
      return call.isCompletingTransfer ? moveTo(call) : abandonTransfer(call);
    case 'completeTransfer':
      return completeTransfer(call);
    case 'transferFinished':
      return event.legId === call.leg.id ? settleTransfer(call, event.result) : moveTo(call);
    default:
      return handleLegEvent(call, event, now);
  }
}
