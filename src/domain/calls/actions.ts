import { z } from 'zod';
import { defineAction } from '../action';
import { idSchema } from '../fields';

/** Returns the user who is calling back: the caller, or the teammate whose claim came first. */
export const claimCallBackAction = defineAction({
  name: 'claimCallBack',
  input: z.object({ callBackId: idSchema }),
  output: z.object({ claimantId: z.string() }),
});

/** Reports that the PBX has joined the held call `callId` to the callee of `consultationCallId`. Safe to repeat. */
export const reportTransferAction = defineAction({
  name: 'reportTransfer',
  input: z.object({ callId: idSchema, consultationCallId: idSchema }),
  output: z.null(),
});

export const CALL_RENEWAL_INTERVAL_MS = 2 * 60_000;

/** A phone sends this every `CALL_RENEWAL_INTERVAL_MS` of a connected call. Without it, "on a call" expires. */
export const renewCallAction = defineAction({
  name: 'renewCall',
  input: z.object({ callId: idSchema }),
  output: z.null(),
});

/** A phone sends this when it loses a call without the PBX's confirmation, so that it can be rung again at once. */
export const leaveCallAction = defineAction({
  name: 'leaveCall',
  input: z.object({ callId: idSchema }),
  output: z.null(),
});
