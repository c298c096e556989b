import { CALL_RENEWAL_INTERVAL_MS } from '@/domain/calls/actions';
import { callSchema, type Call } from '@/domain/calls/call';
import { getCallView, getConnectedTeammateId } from '@/domain/calls/callView';
import { userSchema, type User } from '@/domain/directory/user';
import { combineCleanups } from '@/lib/combineCleanups';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import type { SipParty } from '@/services/sip/sipClient';
import { getSession } from '@/session/sessionStore';
import { fetchDocument } from '@/sync/companyDatabase';
import { watchDocument } from '@/sync/watchDocument';
import { renewCall } from './callReports';
import { dispatchCallEvent } from './dispatchCallEvent';
import { listOpenLegs, type Leg } from './machine/liveCall';
import { observePhone } from './observePhone';
import { usePhoneStore } from './phoneStore';

function identifyParty(callLog: Call): Partial<SipParty> {
  const { heldCall, contact, departmentId } = callLog;
  // Asterisk joins a transferred caller to this leg without any SIP message.
  if (heldCall?.isTransferred)
    return { callId: heldCall.id, number: heldCall.remoteNumber, name: heldCall.contact?.name ?? null };
  const { remoteNumber } = getCallView(callLog, getSession().user.id);
  return { departmentId, number: remoteNumber, ...(contact && { name: contact.name }) };
}

function identifyLeg(legId: string, callLog: Call): void {
  const setParty = (party: Partial<SipParty>) => dispatchCallEvent({ type: 'identified', legId, party });
  // The log has only the id of a teammate who joined an internal call by transfer.
  const teammateId = callLog.transferredToId && getConnectedTeammateId(callLog, getSession().user.id);
  if (!teammateId) return setParty(identifyParty(callLog));
  fetchDocument(`users/${teammateId}`, userSchema)
    .then((user) => user && setParty({ name: user.name, number: user.extensionNumber ?? '' }))
    .catch(reportUnexpectedError);
}

function watchCallLog(legId: string, callId: string): Unsubscribe {
  const stopWatching = watchDocument(`calls/${callId}`, callSchema, (callLog) => {
    usePhoneStore.setState({ callLog });
    if (callLog) identifyLeg(legId, callLog);
  });
  return combineCleanups(stopWatching, () => usePhoneStore.setState({ callLog: null }));
}

/** The log of a dialed call exists once the server has reserved the user for it, or the PBX has replied. */
function getLoggedCallId({ callId, phase }: Leg, user: User): string | null {
  return phase !== 'dialing' || user.activeCall?.callId === callId ? callId : null;
}

function renewConnectedCalls(): void {
  for (const { callId, phase } of listOpenLegs(usePhoneStore.getState().call)) {
    if (callId && phase === 'connected') renewCall(callId);
  }
}

/** Follows the server's log of the call in progress, and keeps the server from taking the call for ended. */
export function startCallLogSync(): Unsubscribe {
  return observePhone(
    ({ call }, { user }) => ({ legId: call?.leg.id, callId: call && getLoggedCallId(call.leg, user) }),
    ({ legId, callId }) => {
      if (!legId || !callId) return;
      const renewalTimer = setInterval(renewConnectedCalls, CALL_RENEWAL_INTERVAL_MS);
      return combineCleanups(watchCallLog(legId, callId), () => clearInterval(renewalTimer));
    },
  );
}
