import { z } from 'zod';
import { defineAction } from '../action';

/** Sets the caller's availability to `off_shift` and returns their chats to the queue. */
export const endShiftAction = defineAction({ name: 'endShift', input: z.object({}), output: z.null() });
