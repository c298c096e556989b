import { z } from 'zod';
import { defineAction } from '../action';
import { idSchema } from '../fields';

/** Returns an event that is assigned to the caller to its owner. */
export const declineEventAction = defineAction({
  name: 'declineEvent',
  input: z.object({ eventId: idSchema }),
  output: z.null(),
});
