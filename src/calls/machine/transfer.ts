import type { TransferResult } from '@/services/sip/sipClient';
import {
  canCompleteTransfer,
  canStartTransfer,
  closeCall,
  type CallEffect,
  type CallNotice,
  type Leg,
  type LiveCall,
  type Transition,
} from './liveCall';

export function startTransfer(call: LiveCall, consultation: Leg): Transition {
  if (!canStartTransfer(call)) return { call, effects: [] };
  return {
    call: { ...call, consultation, isHeld: false },
    effects: [{ type: 'dial', legId: consultation.id, number: consultation.number }],
  };
}

/** Drops the teammate and resumes the caller, or frees the line when the caller has left. */
export function abandonTransfer(call: LiveCall, notice?: CallNotice): Transition {
  const { leg, consultation } = call;
  if (!consultation) return { call, effects: [] };
  if (leg.phase === 'ended') return closeCall(call, notice === undefined);

  const effects: CallEffect[] = [];
  if (consultation.phase !== 'ended') effects.push({ type: 'end', legId: consultation.id });
  if (notice) effects.push({ type: 'notify', notice, party: consultation });
  return { call: { ...call, consultation: null, isCompletingTransfer: false, isHeld: false }, effects };
}

export function completeTransfer(call: LiveCall): Transition {
  if (!call.consultation || !canCompleteTransfer(call)) return { call, effects: [] };
  return {
    call: { ...call, isCompletingTransfer: true },
    effects: [{ type: 'transfer', legId: call.leg.id, consultationLegId: call.consultation.id }],
  };
}

export function settleTransfer(call: LiveCall, result: TransferResult): Transition {
  const { leg, consultation } = call;
  if (!consultation || !call.isCompletingTransfer) return { call, effects: [] };

  // Without a final NOTIFY, the only sign of success is that the PBX has released the consultation leg.
  if (result === 'succeeded' || (result === 'unconfirmed' && consultation.phase === 'ended')) {
    const report: CallEffect[] = leg.callId
      ? [{ type: 'reportTransfer', callId: leg.callId, consultationCallId: consultation.id }]
      : [];
    return closeCall(call, true, [...report, { type: 'notify', notice: 'transferred', party: consultation }]);
  }
  return abandonTransfer(call, 'transferFailed');
}
