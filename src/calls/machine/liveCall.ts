import type { FailureOutcome } from '@/domain/calls/outcome';
import type { AudioMode, SystemCallCommand } from '@/services/phone';
import type { LegMedia, SipEvent, SipParty } from '@/services/sip/sipClient';

/** During `early_media` the network plays its own tone or message in place of the local `ringback`. */
type LegPhase = 'incoming' | 'answering' | 'dialing' | 'ringback' | 'early_media' | 'connected' | 'ended';

export interface Leg extends SipParty {
  id: string;
  phase: LegPhase;
  connectedAt: number | null;
  isRecorded: boolean;
  isInterrupted: boolean;
  /** True while the log of `callId` describes a party whom an INVITE with Replaces has taken off this leg. */
  hasStaleLog: boolean;
}

export type DialFailure = Exclude<FailureOutcome, 'cancelled'>;

export interface LiveCall {
  leg: Leg;
  /** The leg to the teammate during an attended transfer. `leg` is held for as long as it exists. */
  consultation: Leg | null;
  isCompletingTransfer: boolean;
  /** Whether the user has held the foreground leg. */
  isHeld: boolean;
  isMuted: boolean;
  /** Why an outgoing call did not connect. The call stays on screen until the user closes it. */
  failure: DialFailure | null;
}

export type CallEvent =
  | SipEvent
  | SystemCallCommand
  | { type: 'dial' | 'startTransfer'; legId: string; number: string; name: string | null }
  | { type: 'cancelTransfer' | 'completeTransfer' }
  | { type: 'identified'; legId: string; party: Partial<SipParty> };

export type CallNotice =
  'dropped' | 'transferred' | 'transferFailed' | 'teammateLeft' | 'teammateBusy' | 'teammateAway';

export type CallEffect =
  | { type: 'dial'; legId: string; number: string }
  | { type: 'answer' | 'end'; legId: string }
  | { type: 'sendTones'; legId: string; tones: string }
  | { type: 'transfer'; legId: string; consultationLegId: string }
  | { type: 'reportTransfer'; callId: string; consultationCallId: string }
  | { type: 'announce'; failure: DialFailure }
  | { type: 'notify'; notice: CallNotice; party: SipParty }
  /** A conversation is over. `isByUser` is false when the other party or a fault ended it. */
  | { type: 'conclude'; callId: string; isByUser: boolean };

export interface Transition {
  call: LiveCall | null;
  effects: CallEffect[];
}

export function createLeg(id: string, phase: LegPhase, party: SipParty): Leg {
  return { ...party, id, phase, connectedAt: null, isRecorded: false, isInterrupted: false, hasStaleLog: false };
}

export function createOutgoingLeg({ legId, number, name }: { legId: string } & Pick<Leg, 'number' | 'name'>): Leg {
  return createLeg(legId, 'dialing', { callId: legId, departmentId: null, number, name });
}

export function listOpenLegs(call: LiveCall | null): Leg[] {
  return [call?.leg, call?.consultation].flatMap((leg) => (leg && leg.phase !== 'ended' ? [leg] : []));
}

export function isLineBusy(call: LiveCall | null): boolean {
  return listOpenLegs(call).length > 0;
}

export function isDialing({ phase }: Leg): boolean {
  return phase === 'dialing' || phase === 'ringback' || phase === 'early_media';
}

/** Returns the leg that the user talks on. */
export function getForegroundLeg(call: LiveCall): Leg {
  return call.consultation ?? call.leg;
}

export function canControlAudio(call: LiveCall): boolean {
  return getForegroundLeg(call).phase === 'connected' && !call.isCompletingTransfer;
}

export function canStartTransfer(call: LiveCall): boolean {
  return call.leg.phase === 'connected' && call.consultation === null;
}

export function canCompleteTransfer(call: LiveCall): boolean {
  return call.leg.phase === 'connected' && call.consultation?.phase === 'connected' && !call.isCompletingTransfer;
}

export function getLegMedia(call: LiveCall, leg: Leg): LegMedia {
  return { isMuted: call.isMuted, isHeld: call.isHeld || leg !== getForegroundLeg(call) };
}

export function getAudioMode(call: LiveCall | null): AudioMode {
  if (!call || !isLineBusy(call)) return 'idle';
  const { phase } = getForegroundLeg(call);
  if (phase === 'incoming') return 'ringtone';
  return phase === 'ringback' ? 'ringback' : 'call';
}

/** Ends every open leg and frees the line. */
export function closeCall(call: LiveCall, isByUser: boolean, effects: CallEffect[] = []): Transition {
  const { callId, connectedAt } = call.leg;
  const endings = listOpenLegs(call).map((leg): CallEffect => ({ type: 'end', legId: leg.id }));
  const conclusion: CallEffect[] = callId && connectedAt !== null ? [{ type: 'conclude', callId, isByUser }] : [];
  return { call: null, effects: [...effects, ...endings, ...conclusion] };
}
