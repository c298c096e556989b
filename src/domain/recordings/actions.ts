import { z } from 'zod';
import { defineAction } from '../action';
import { idSchema } from '../fields';

/** Returns a short-lived link to the audio of a call. */
export const getRecordingLinkAction = defineAction({
  name: 'getRecordingLink',
  input: z.object({ callId: idSchema }),
  output: z.object({ url: z.string(), expiresAt: z.number() }),
});
