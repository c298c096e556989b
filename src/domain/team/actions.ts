import { z } from 'zod';
import { defineAction } from '../action';
import { recipientSchema } from './thread';

/** Creates the caller's thread with a teammate or with one of their departments, unless it exists. */
export const openThreadAction = defineAction({
  name: 'openThread',
  input: recipientSchema,
  output: z.object({ threadId: z.string() }),
});
