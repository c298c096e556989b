import { z } from 'zod';
import { idSchema, makeNullable, timestampSchema } from '../fields';

export const extensionNumberSchema = z.string().regex(/^\d{2,6}$/, 'must be 2-6 digits');

export const extensionInputSchema = z.object({ userId: idSchema, number: extensionNumberSchema });

export const extensionSchema = extensionInputSchema.extend({
  id: z.string(),
  deviceId: makeNullable(z.string()),
  linkedAt: makeNullable(timestampSchema),
  status: z.enum(['unlinked', 'linked', 'registered', 'offline']),
});
export type Extension = z.infer<typeof extensionSchema>;
export type ExtensionStatus = Extension['status'];
