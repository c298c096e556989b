import { C } from 'jssip';
import type { EndEvent, IncomingEvent, OutgoingEvent, RTCSession } from 'jssip/lib/RTCSession';
import type { IncomingRequest, IncomingResponse } from 'jssip/lib/SIPMessage';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { CALL_ID_HEADER, DEPARTMENT_ID_HEADER } from '@/domain/calls/sipHeaders';
import { idSchema } from '@/domain/fields';
import type { LegEndCause, SipParty, TransferResult } from './sipClient';

const BUSY_HERE_STATUS = 486;
/** Some PBXs never send the final NOTIFY. */
const TRANSFER_TIMEOUT_MS = 6_000;

const { BYE, CANCELED, EXPIRES, NO_ANSWER, DIALOG_ERROR } = C.causes;
/** A dialog error is the reply to a re-INVITE after the party's BYE was lost. */
const ORDINARY_END_CAUSES: readonly string[] = [BYE, CANCELED, EXPIRES, NO_ANSWER, DIALOG_ERROR];

/** Despite its type, the message of an `EndEvent` can be null or an error's text. */
const responseSchema = z.object({ status_code: z.number() });

export function buildCallIdHeader(callId: string): string {
  return `${CALL_ID_HEADER}: ${callId}`;
}

export function readParty(invite: IncomingRequest): SipParty {
  return {
    callId: idSchema.safeParse(invite.getHeader(CALL_ID_HEADER)).data ?? null,
    departmentId: idSchema.safeParse(invite.getHeader(DEPARTMENT_ID_HEADER)).data ?? null,
    number: invite.from.uri.user ?? '',
    name: invite.from.display_name?.trim() || null,
  };
}

export function getResponse(event: IncomingEvent | OutgoingEvent): IncomingResponse | null {
  return 'response' in event ? event.response : null;
}

export function readEndCause({ message, cause, originator }: EndEvent): LegEndCause {
  const sipStatus = responseSchema.safeParse(message).data?.status_code ?? null;
  return {
    sipStatus,
    isFault: sipStatus === null && !ORDINARY_END_CAUSES.includes(cause),
    isFromPbx: originator === 'remote' && Boolean(message),
  };
}

export function isUnansweredInvite(session: RTCSession): boolean {
  return session.direction === 'incoming' && !session.start_time;
}

/** Declines with 486 rather than JsSIP's 480, which a PBX reports as unreachable. */
export function terminateSession(session: RTCSession): void {
  if (!session.isEnded()) session.terminate(isUnansweredInvite(session) ? { status_code: BUSY_HERE_STATUS } : {});
}

/** JsSIP ends `session` only when `replacement` is confirmed, and throws if `session` has ended by then. */
export function retireReplacedSession(session: RTCSession, replacement: RTCSession): void {
  session.on('ended', () => replacement.removeAllListeners('confirmed'));
  replacement.on('failed', () => terminateSession(session));
  replacement.on('ended', () => terminateSession(session));
}

/** Sends a REFER that asks the party of `session` to take this phone's place in `consultation`. */
export function sendRefer(session: RTCSession, consultation: RTCSession): Promise<TransferResult> {
  const finalResult = new Promise<TransferResult>((resolve) => {
    session.refer(consultation.remote_identity.uri, {
      replaces: consultation,
      eventHandlers: {
        accepted: () => resolve('succeeded'),
        failed: () => resolve('failed'),
        requestFailed: () => resolve('failed'),
      },
    });
  });
  return pTimeout(finalResult, { milliseconds: TRANSFER_TIMEOUT_MS, fallback: () => 'unconfirmed' as const });
}
