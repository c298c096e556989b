import { z } from 'zod';
import { idSchema } from '@/domain/fields';

// A deep link can omit or repeat any parameter.

const optionalText = z.string().optional().catch(undefined);

/** `id` names the customer to edit. Without it, the other values prefill a new customer. */
export const customerFormParamsSchema = z.object({
  id: optionalText,
  name: optionalText,
  phone: optionalText,
  email: optionalText,
});
export type CustomerFormParams = z.infer<typeof customerFormParamsSchema>;

/** The parameters of the proposal and activity forms. Without `id`, the form adds a record. */
export const recordFormParamsSchema = z.object({ customerId: idSchema, id: idSchema.optional() });
