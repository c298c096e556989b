import { z } from 'zod';
import { timestampSchema } from '../fields';

export const MAX_NOTE_LENGTH = 2000;

export const noteSchema = z.object({
  id: z.string(),
  leadId: z.string(),
  authorId: z.string(),
  text: z.string(),
  createdAt: timestampSchema,
});
export type Note = z.infer<typeof noteSchema>;
