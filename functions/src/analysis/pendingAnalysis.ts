import type { Call } from '@/domain/calls/call';

/** A recording that arrives later still gets its analysis. */
const RECORDING_TIMEOUT_MS = 2 * 60_000;
/** Longer than the trigger may run. */
const JOB_TIMEOUT_MS = 10 * 60_000;

/** Decides what the sweep does with a call whose analysis is pending. `jobCreatedAt` is null when it has no job. */
export function choosePendingAction(
  { recordingKey, endedAt }: Pick<Call, 'recordingKey' | 'endedAt'>,
  jobCreatedAt: number | null,
  now: number,
): 'wait' | 'enqueue' | 'fail' {
  if (jobCreatedAt !== null) return now - jobCreatedAt > JOB_TIMEOUT_MS ? 'fail' : 'wait';
  // The PBX reported the recording before it reported the answer.
  if (recordingKey !== null) return 'enqueue';
  return now - (endedAt ?? now) > RECORDING_TIMEOUT_MS ? 'fail' : 'wait';
}
