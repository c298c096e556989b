import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import { omit } from 'es-toolkit';
import type { Call } from '@/domain/calls/call';
import { buildAudiences } from '@/domain/calls/callView';

function toDate(epochMs: number | null): Date | null {
  return epochMs === null ? null : new Date(epochMs);
}

/** Returns the fields of the document `calls/{call.id}`, with the audiences that the queries and rules use. */
export function toStoredCall(call: Call): DocumentData {
  return {
    ...omit(call, ['id']),
    audiences: buildAudiences(call),
    attempts: call.attempts.map((attempt) => ({
      ...attempt,
      startedAt: toDate(attempt.startedAt),
      endedAt: toDate(attempt.endedAt),
    })),
    ringDeadline: toDate(call.ringDeadline),
    startedAt: toDate(call.startedAt),
    answeredAt: toDate(call.answeredAt),
    endedAt: toDate(call.endedAt),
    expiresAt: toDate(call.expiresAt),
    updatedAt: FieldValue.serverTimestamp(),
  };
}
