import { retry } from 'es-toolkit';
import { leaveCallAction, reportTransferAction } from '@/domain/calls/actions';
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

/** Frees the user for routing after `leg` ended without the PBX's knowledge. A ring's reservation expires by itself. */
export function reportLostLeg({ callId, phase }: Leg): void {
  if (callId && phase !== 'incoming' && phase !== 'answering')
    sendReport(() => callAction(leaveCallAction, { callId }));
}
