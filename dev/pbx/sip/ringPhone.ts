import { randomUUID } from 'node:crypto';
import type { Request, Response } from 'sip';
import { CALL_ID_HEADER, DEPARTMENT_ID_HEADER, RECORDING_HEADER } from '@/domain/calls/sipHeaders';
import type { Endpoint } from '../tenant';
import { ensureTag, type SipConnection } from './connection';
import { PhoneLeg, SDP_HEADERS } from './phoneLeg';

/** Timer B of RFC 3261: how long a cancelled INVITE waits for its final response. */
const TRANSACTION_TIMEOUT_MS = 32_000;

function acknowledgeResponse(leg: PhoneLeg, invite: Request, response: Response): void {
  leg.dialog.remote = response.headers.to;
  const cseq = { method: 'ACK', seq: invite.headers.cseq.seq };
  // The ACK of a failure belongs to the INVITE's transaction, and that of a success is a new one.
  leg.sendRequest('ACK', response.status < 300 ? { cseq } : { cseq, via: invite.headers.via });
}

/** Resolves to the phone's final response to `invite`; to 487 as soon as `signal` aborts; to 480 if the socket closes. */
function waitForFinalResponse(leg: PhoneLeg, invite: Request, signal: AbortSignal) {
  const { socket } = leg.connection;
  return new Promise<Pick<Response, 'status' | 'content'>>((resolve) => {
    function finishRing(response: Pick<Response, 'status' | 'content'>) {
      signal.removeEventListener('abort', cancelInvite);
      socket.off('close', handleSocketClose);
      resolve(response);
    }
    function cancelInvite() {
      leg.sendRequest('CANCEL', { via: invite.headers.via, cseq: { method: 'CANCEL', seq: invite.headers.cseq.seq } });
      setTimeout(() => leg.close(), TRANSACTION_TIMEOUT_MS).unref();
      finishRing({ status: 487 });
    }
    function handleSocketClose() {
      leg.close();
      finishRing({ status: 480 });
    }

    leg.onInviteResponse = (response) => {
      acknowledgeResponse(leg, invite, response);
      if (response.status >= 300) leg.close();
      // The answer crossed the CANCEL.
      else if (signal.aborted && !leg.call) leg.disconnect();
      finishRing(response);
    };
    socket.once('close', handleSocketClose);
    signal.addEventListener('abort', cancelInvite);
    if (signal.aborted) cancelInvite();
  });
}

/** Returns the endpoint of a phone that is registered at `contactUri` until `expiresAt`. */
export function createPhoneEndpoint(connection: SipConnection, contactUri: string, expiresAt: number): Endpoint {
  const { domain } = connection.tenant;
  return {
    async ring({ details }, { extension, callerName, departmentId }, signal) {
      if (!connection.isOpen || Date.now() > expiresAt) return 480;
      const callerUser = details.from.replace(/[^\w+]/g, '') || 'anonymous';
      const leg = new PhoneLeg(connection, extension, {
        sipCallId: randomUUID(),
        local: ensureTag({ name: callerName && `"${callerName}"`, uri: `sip:${callerUser}@${domain}`, params: {} }),
        remote: { uri: `sip:${extension}@${domain}`, params: {} },
        remoteTarget: contactUri,
      });
      const headers = {
        ...SDP_HEADERS,
        [CALL_ID_HEADER]: details.callId,
        [DEPARTMENT_ID_HEADER]: departmentId || undefined,
        [RECORDING_HEADER]: 'on',
      };
      const invite = leg.sendRequest('INVITE', headers, await leg.media.createOffer());
      const { status, content = '' } = await waitForFinalResponse(leg, invite, signal);
      if (status >= 300) return status;
      await leg.media.acceptAnswer(content);
      return leg;
    },
  };
}
