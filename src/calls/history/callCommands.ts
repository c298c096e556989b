import { claimCallBackAction } from '@/domain/calls/actions';
import { translate } from '@/i18n/i18n';
import { showToast } from '@/lib/toast';
import { reportUnexpectedError } from '@/services/errorReporting';
import { getSession } from '@/session/sessionStore';
import { callAction } from '@/sync/callAction';
import { isOffline } from '@/sync/connectivity';
import { isLineBusy } from '../machine/liveCall';
import { usePhoneStore } from '../phoneStore';
import { placeCall } from '../placeCall';
import type { RemoteParty } from './useRemoteParty';

/** A claim only prevents a duplicate call, so a slow one must not keep the customer waiting. */
const CLAIM_TIMEOUT_MS = 3_000;

export function dialParty({ number, name }: RemoteParty): Promise<boolean> {
  return placeCall({ number, name: name ?? undefined });
}

function isReadyToDial(): boolean {
  const { call, microphone, registration } = usePhoneStore.getState();
  return !isOffline() && !isLineBusy(call) && microphone === 'granted' && registration === 'registered';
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
  // A call that may be refused must not hold the claim. If it does go out, the server claims on the PBX's report.
  if (!isReadyToDial() || (await tryClaimCallBack(callBackId))) await dialParty(party);
  else showToast(translate('calls.callBacks.alreadyClaimed'));
}
