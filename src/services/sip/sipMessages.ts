import { C } from 'jssip';
import type { EndEvent, IncomingEvent, OutgoingEvent, RTCSession } from 'jssip/lib/RTCSession';
import type { IncomingRequest, IncomingResponse } from 'jssip/lib/SIPMessage';
import { z } from 'zod';
import { CALL_ID_HEADER, DEPARTMENT_ID_HEADER } from '@/domain/calls/sipHeaders';
import { idSchema } from '@/domain/fields';
import type { LegEndCause, SipParty } from './sipClient';

const BUSY_HERE_STATUS = 486;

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
