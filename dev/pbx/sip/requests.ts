import { randomUUID } from 'node:crypto';
import { parseUri, type Request } from 'sip';
import { CALL_ID_HEADER, RECORDING_HEADER } from '@/domain/calls/sipHeaders';
import { routePhoneCall } from '../dialPlan';
import { ensureTag, getContact, getUriUser, type SipConnection } from './connection';
import { findLeg, PhoneLeg, SDP_HEADERS } from './phoneLeg';
import { authenticateRequest, registerPhone } from './registrar';

async function handleFirstInvite(connection: SipConnection, invite: Request, extension: string): Promise<void> {
  const { headers } = invite;
  const callId = String(headers[CALL_ID_HEADER.toLowerCase()] ?? randomUUID());
  const contact = getContact(invite);
  if (!contact || !invite.content || connection.tenant.callsById.has(callId)) return connection.respond(invite, 400);

  const leg = new PhoneLeg(connection, extension, {
    sipCallId: headers['call-id'],
    local: ensureTag(headers.to),
    remote: headers.from,
    remoteTarget: contact.uri,
  });
  leg.pendingInvite = invite;
  const answerSdp = await leg.media.answerOffer(invite.content);
  leg.respond(invite, 100, { to: headers.to });
  const details = { callId, from: extension, to: getUriUser(invite.uri) };
  const isAnswered = await routePhoneCall(connection.tenant, leg, details, () => leg.respond(invite, 180));
  if (isAnswered) leg.respond(invite, 200, { ...SDP_HEADERS, [RECORDING_HEADER]: 'on' }, answerSdp);
}

async function renegotiateMedia(leg: PhoneLeg, request: Request): Promise<void> {
  if (!request.content) return leg.respond(request, 200);
  leg.isOnHold = /^a=(sendonly|inactive)/m.test(request.content);
  leg.respond(request, 200, SDP_HEADERS, await leg.media.answerOffer(request.content));
}

/**
 * Completes an attended transfer (RFC 5589) as Asterisk does: the teammate's leg moves to the held call unannounced.
 * The leg that carried the REFER stays up until the phone ends it.
 */
function transferCall(leg: PhoneLeg, refer: Request): void {
  const replaces = parseUri(refer.headers['refer-to']?.uri ?? '')?.headers.Replaces ?? '';
  const [sipCallId = ''] = decodeURIComponent(replaces).split(';');
  const consultationLeg = findLeg(leg.connection, sipCallId);
  const heldCall = leg.call;
  const consultation = consultationLeg?.call;
  const teammate = consultationLeg && consultation?.findOtherParty(consultationLeg);
  if (!heldCall || !consultation || !teammate) return leg.respond(refer, 400);

  leg.respond(refer, 202);
  heldCall.removeParty(leg);
  heldCall.addParty(teammate);
  const headers = {
    event: `refer;id=${refer.headers.cseq.seq}`,
    'subscription-state': 'terminated;reason=noresource',
    'content-type': 'message/sipfrag',
  };
  leg.sendRequest('NOTIFY', headers, 'SIP/2.0 200 OK\r\n');
  consultation.end();
}

async function handleDialogRequest(leg: PhoneLeg, request: Request): Promise<void> {
  switch (request.method) {
    case 'INVITE':
    case 'UPDATE':
      return renegotiateMedia(leg, request);
    case 'REFER':
      return transferCall(leg, request);
    case 'INFO': {
      const digit = /^Signal\s*=\s*(\S)/im.exec(request.content ?? '')?.[1];
      if (digit) leg.call?.findOtherParty(leg)?.receiveDigit?.(digit);
      return leg.respond(request, 200);
    }
    case 'CANCEL':
      leg.respond(request, 200);
      if (leg.pendingInvite) leg.call?.end();
      return;
    case 'BYE':
      leg.respond(request, 200);
      return leg.leaveCall();
    default:
      return leg.respond(request, 405);
  }
}

export async function handleRequest(connection: SipConnection, request: Request): Promise<void> {
  const { method, headers } = request;
  if (method === 'ACK') return;
  const leg = findLeg(connection, headers['call-id']);
  if (!leg && (headers.to.params.tag || method === 'CANCEL')) return connection.respond(request, 481);
  if (method === 'OPTIONS') return connection.respond(request, 200);
  if (leg) {
    leg.connection = connection;
    return handleDialogRequest(leg, request);
  }
  if (method !== 'REGISTER' && method !== 'INVITE') return connection.respond(request, 405);

  const extension = await authenticateRequest(connection, request);
  if (!extension || !connection.isOpen) return;
  if (method === 'REGISTER') registerPhone(connection, request, extension);
  else await handleFirstInvite(connection, request, extension);
}
