import { z } from 'zod';
import { makeNullable, timestampSchema } from '../fields';

export const CALL_BACK_CLAIM_MS = 5 * 60_000;

/** `callBacks/{id}`: one department's missed calls from one number, open until anyone speaks to that number. */
export const callBackSchema = z.object({
  id: z.string(),
  departmentId: z.string(),
  number: z.string(),
  name: makeNullable(z.string()),
  companyName: makeNullable(z.string()),
  customerId: makeNullable(z.string()),
  leadId: makeNullable(z.string()),
  /** The missed calls, oldest first. */
  callIds: z.array(z.string()),
  lastMissedAt: timestampSchema,
  claim: makeNullable(z.object({ userId: z.string(), expiresAt: timestampSchema })),
  isOpen: z.boolean(),
  /** When someone last spoke to `number`. A repeated report of an earlier call does not reopen the call-back. */
  clearedAt: makeNullable(timestampSchema),
});
export type CallBack = z.infer<typeof callBackSchema>;

/** Returns the id of the user who is calling back, or null when there is no claim or it has expired. */
export function getClaimantId({ claim }: Pick<CallBack, 'claim'>, now: number): string | null {
  return claim && claim.expiresAt > now ? claim.userId : null;
}

/** `callBackCounts/{departmentId}`. It does not exist before the department's first missed call. */
export const callBackCountSchema = z.object({ id: z.string(), openCount: z.int() });
