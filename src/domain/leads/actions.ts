import { z } from 'zod';
import { defineAction } from '../action';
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
