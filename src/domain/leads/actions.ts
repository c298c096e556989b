import { z } from 'zod';
import { defineAction } from '../action';
import { customerInputSchema } from '../customers/customer';
import { idSchema } from '../fields';
import { leadInputSchema } from './lead';

export const reassignLeadAction = defineAction({
  name: 'reassignLead',
  input: z.object({ leadId: idSchema, assigneeId: idSchema }),
  output: z.null(),
});

export const reopenLeadAction = defineAction({
  name: 'reopenLead',
  input: z.object({ leadId: idSchema }),
  output: z.null(),
});

export const createLeadFromChatAction = defineAction({
  name: 'createLeadFromChat',
  /** The phone chooses `leadId`, so a repeated request creates one lead. */
  input: leadInputSchema.omit({ departmentId: true, source: true }).extend({ leadId: idSchema, chatId: idSchema }),
  output: z.null(),
});

const conversionTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('new'), contact: customerInputSchema }),
  z.object({ kind: z.literal('existing'), customerId: idSchema }),
]);
export type ConversionTarget = z.infer<typeof conversionTargetSchema>;

/** A lead that already has a customer keeps it, so a repeated request returns the same `customerId`. */
export const convertLeadAction = defineAction({
  name: 'convertLead',
  input: z.object({ leadId: idSchema, target: conversionTargetSchema }),
  output: z.object({ customerId: z.string() }),
});
