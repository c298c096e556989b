import { retry } from 'es-toolkit';
import { leaveCallAction, renewCallAction, reportTransferAction } from '@/domain/calls/actions';
import { getErrorCode } from '@/domain/errors';
import { reportUnexpectedError } from '@/services/errorReporting';
import { callAction } from '@/sync/callAction';
import type { Leg } from './machine/liveCall';

/** Only this phone knows what these reports say, so they outlast a minute without the server. */
const RETRY_OPTIONS = {
  retries: 20,
  delay: 3_000,
  shouldRetry: (error: unknown) => getErrorCode(error) === 'unavailable',
};

function sendReport(sendRequest: () => Promise<null>): void {
  retry(sendRequest, RETRY_OPTIONS).catch(reportUnexpectedError);
}

export function reportTransfer(callId: string, consultationCallId: string): void {
  sendReport(() => callAction(reportTransferAction, { callId, consultationCallId }));
}

export function renewCall(callId: string): void {
  sendReport(() => callAction(renewCallAction, { callId }));
}

/** Frees the user for routing after the call ended without the PBX's knowledge. */
export function reportLostCall(callId: string): void {
  sendReport(() => callAction(leaveCallAction, { callId }));
}

/** True when the server counts the user as on a call for `leg`. A ring's reservation expires by itself. */
export function isLeasedLeg(leg: Leg): leg is Leg & { callId: string } {
  return leg.callId !== null && leg.phase !== 'incoming' && leg.phase !== 'answering';
}

export function reportLostLeg(leg: Leg): void {
  if (isLeasedLeg(leg)) reportLostCall(leg.callId);
}
