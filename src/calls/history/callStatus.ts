import type { Call, CallOutcome } from '@/domain/calls/call';
import type { CallView } from '@/domain/calls/callView';

export type CallStatus = CallOutcome | 'ringing' | 'in_progress';

export function getCallStatus({ answeredAt, endedAt }: Call, { outcome }: CallView): CallStatus {
  if (endedAt !== null && outcome !== null) return outcome;
  if (answeredAt === null) return 'ringing';
  return outcome === 'transferred' ? outcome : 'in_progress';
}

/** Returns null for a call that was not answered or has not ended. */
export function getTalkDurationMs({ answeredAt, endedAt }: Call): number | null {
  return answeredAt === null || endedAt === null ? null : endedAt - answeredAt;
}
