import { z } from 'zod';
import { extensionNumberSchema } from '@/domain/directory/extension';
import { applyDefault, idSchema } from '@/domain/fields';
import { MAX_PHONE_LENGTH, phoneInputSchema } from '@/domain/phoneNumber';

/** A dial plan builds its JSON from text, so an integer may come quoted, and an unset one as `""`. */
function parseDialPlanInteger(value: unknown): unknown {
  if (value === '' || value === null) return undefined;
  return typeof value === 'string' && /^\d+$/.test(value) ? Number(value) : value;
}

const sipStatusSchema = z.preprocess(parseDialPlanInteger, z.int().min(0).max(699).optional()).optional();
const causeSchema = z.preprocess(parseDialPlanInteger, z.int().min(0).max(127).optional()).optional();

export const nextRequestSchema = z.object({
  callId: idSchema,
  /** Empty, null or absent for a withheld number. */
  from: applyDefault(z.string().trim().max(MAX_PHONE_LENGTH), ''),
  to: phoneInputSchema,
  step: z.preprocess(parseDialPlanInteger, z.int().min(0).max(1000)),
  /** The final response of the phone that rang in the previous step. */
  sipStatus: sipStatusSchema,
});
export type NextRequest = z.infer<typeof nextRequestSchema>;

export const answeredRequestSchema = z.object({ callId: idSchema, extension: extensionNumberSchema });

export const startedRequestSchema = answeredRequestSchema.extend({ to: phoneInputSchema });
export type StartedRequest = z.infer<typeof startedRequestSchema>;

export const endedRequestSchema = z.object({ callId: idSchema, sipStatus: sipStatusSchema, cause: causeSchema });
