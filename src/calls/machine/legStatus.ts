import { getLegMedia, type Leg, type LiveCall } from './liveCall';

const STATUS_BY_PHASE = {
  incoming: 'ringing',
  answering: 'connecting',
  dialing: 'calling',
  ringback: 'ringing',
  early_media: 'ringing',
  connected: 'connected',
  ended: 'ended',
} as const;

export type LegStatus = (typeof STATUS_BY_PHASE)[Leg['phase']] | 'held' | 'reconnecting' | 'transferring';

/** Returns the word that the screens show for `leg`. */
export function getLegStatus(call: LiveCall, leg: Leg, isRegistered: boolean): LegStatus {
  if (leg.phase !== 'connected') return STATUS_BY_PHASE[leg.phase];
  if (leg.isInterrupted || !isRegistered) return 'reconnecting';
  if (call.isCompletingTransfer) return 'transferring';
  return getLegMedia(call, leg).isHeld ? 'held' : 'connected';
}
