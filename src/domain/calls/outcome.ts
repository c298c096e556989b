import { z } from 'zod';

export const callOutcomeSchema = z.enum([
  'answered',
  'missed',
  'busy',
  'unreachable',
  'not_found',
  'transferred',
  'no_answer',
  'cancelled',
]);

/** Why a call ended, as the PBX reports it: a final SIP status, a Q.850 cause, or neither. */
export interface EndCause {
  sipStatus?: number;
  cause?: number;
}

export type FailureOutcome = Exclude<z.infer<typeof callOutcomeSchema>, 'answered' | 'missed' | 'transferred'>;

/** The codes follow RFC 3261 and ITU-T Q.850. Every other failure means `unreachable`. */
const FAILURE_CODES: { outcome: FailureOutcome; sipStatuses: number[]; causes: number[] }[] = [
  { outcome: 'busy', sipStatuses: [486, 600, 603], causes: [17, 21] },
  { outcome: 'not_found', sipStatuses: [404, 410, 484, 485, 604], causes: [1, 2, 3, 22, 28] },
  { outcome: 'no_answer', sipStatuses: [408], causes: [18, 19] },
  { outcome: 'cancelled', sipStatuses: [487], causes: [0, 16] },
];

/** Returns the outcome of an outgoing call that nobody answered. */
export function getFailureOutcome({ sipStatus = 0, cause = 0 }: EndCause): FailureOutcome {
  const outcomeByCause = FAILURE_CODES.find(({ causes }) => causes.includes(cause))?.outcome ?? 'unreachable';
  // Gateways send 480 both for a phone that is off and for one that rang out. Only the cause tells them apart.
  if (sipStatus < 300 || outcomeByCause === 'no_answer') return outcomeByCause;
  return FAILURE_CODES.find(({ sipStatuses }) => sipStatuses.includes(sipStatus))?.outcome ?? 'unreachable';
}
