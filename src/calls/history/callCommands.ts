import { claimCallBackAction } from '@/domain/calls/actions';
import { translate } from '@/i18n/i18n';
import { showToast } from '@/lib/toast';
import { reportUnexpectedError } from '@/services/errorReporting';
import { getSession } from '@/session/sessionStore';
import { callAction } from '@/sync/callAction';
import { isOffline } from '@/sync/connectivity';
import { placeCall } from '../placeCall';
import type { RemoteParty } from './useRemoteParty';

/** A claim only prevents a duplicate call, so a slow one must not keep the customer waiting. */
const CLAIM_TIMEOUT_MS = 3_000;

export function dialParty({ number, name }: RemoteParty): Promise<boolean> {
  return placeCall({ number, name: name ?? undefined });
}

/** Returns false when a teammate holds the claim. */
async function tryClaimCallBack(callBackId: string): Promise<boolean> {
  try {
    const { claimantId } = await callAction(claimCallBackAction, { callBackId }, CLAIM_TIMEOUT_MS);
    return claimantId === getSession().user.id;
  } catch (error) {
    reportUnexpectedError(error);
    return true;
  }
}

/** Tells the department that the user is calling back, and places the call unless a teammate was first. */
export async function returnMissedCall(callBackId: string, party: RemoteParty): Promise<void> {
  if (isOffline() || (await tryClaimCallBack(callBackId))) await dialParty(party);
  else showToast(translate('calls.callBacks.alreadyClaimed'));
}
