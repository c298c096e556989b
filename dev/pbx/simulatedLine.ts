import { delay, noop } from 'es-toolkit';
import { z } from 'zod';
import type { CallerScript } from './callerScripts';
import { SimulatedParty } from './simulatedParty';

export const toneSchema = z.int().min(100).max(3400);

/** How an outside number or a sample teammate responds to a call. */
export const simulatedLineSchema = z.object({
  behavior: z.enum(['answer', 'ring', 'busy', 'unreachable', 'not_found']).default('answer'),
  /** How long it rings before it answers or, for `ring`, before the network gives up. */
  ringMs: z.int().min(0).max(600_000).optional(),
  /** Played instead of speech. */
  toneHz: toneSchema.optional(),
});
export type SimulatedLine = z.infer<typeof simulatedLineSchema>;

const ANSWER_DELAY_MS = 1000;
const RING_OUT_MS = 45_000;
const REFUSAL_STATUSES = { busy: 486, unreachable: 480, not_found: 404 };

/** Every other complete number answers. The last three digits are the SIP status. */
export const FAILING_NUMBERS = new Map<string, SimulatedLine['behavior']>([
  ['+905550000486', 'busy'],
  ['+905550000480', 'unreachable'],
  ['+905550000404', 'not_found'],
  ['+905550000408', 'ring'],
]);

/** Resolves to the party who answered or to a final SIP status. */
export async function ringSimulatedLine(
  { behavior, ringMs, toneHz }: SimulatedLine,
  { extension, script }: { extension: string | null; script: CallerScript },
  signal: AbortSignal,
): Promise<SimulatedParty | number> {
  if (behavior !== 'answer' && behavior !== 'ring') return REFUSAL_STATUSES[behavior];
  await delay(ringMs ?? (behavior === 'answer' ? ANSWER_DELAY_MS : RING_OUT_MS), { signal }).catch(noop);
  if (signal.aborted) return 487;
  return behavior === 'answer' ? new SimulatedParty(extension, script, toneHz) : 408;
}
