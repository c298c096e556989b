import { z } from 'zod';
import { applyDefault, idSchema, nameSchema } from '../fields';
import { phoneInputSchema } from '../phoneNumber';

export const departmentInputSchema = z.object({
  name: nameSchema,
  ringOrder: z.array(idSchema).max(200),
  ringTimeoutSec: applyDefault(z.int().min(1).max(120), 20),
  /** The public numbers that reach this department. */
  numbers: applyDefault(z.array(phoneInputSchema).max(20), []),
  savedReplies: applyDefault(z.array(z.string().trim().min(1).max(2000)).max(100), []),
});

export const departmentSchema = departmentInputSchema.extend({ id: z.string(), deleted: z.boolean() });
export type Department = z.infer<typeof departmentSchema>;
