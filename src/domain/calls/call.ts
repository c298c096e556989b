import { z } from 'zod';
import { makeNullable, timestampSchema } from '../fields';
import { contactSchema } from './contact';
import { callOutcomeSchema } from './outcome';

export type CallOutcome = z.infer<typeof callOutcomeSchema>;

export const sentimentSchema = z.enum(['positive', 'neutral', 'negative']);
export type Sentiment = z.infer<typeof sentimentSchema>;

const skipReasonSchema = z.enum([
  'unlinked',
  'offline',
  'on_call',
  'break',
  'off_shift',
  'alerts_off',
  'no_microphone',
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

const ringAttemptSchema = z.object({
  userId: z.string(),
  /** The extension that the PBX was told to ring. Empty when the server skipped the user. */
  extension: z.string().default(''),
  /** The `step` of the PBX request that rang or skipped this user. */
  step: z.int().default(0),
  /** `cancelled` means that the caller hung up while this phone rang. */
  result: z.enum(['ringing', 'answered', 'no_answer', 'declined', 'cancelled', 'skipped']),
  skipReason: makeNullable(skipReasonSchema),
  startedAt: timestampSchema,
  endedAt: makeNullable(timestampSchema),
});
export type RingAttempt = z.infer<typeof ringAttemptSchema>;

const transferSchema = z.object({ fromUserId: z.string(), toUserId: z.string(), toExtension: z.string() });
export type Transfer = z.infer<typeof transferSchema>;

export const callSchema = z.object({
  id: z.string(),
  /** An internal call is stored as `out`. `getCallView` gives the direction for each of its ends. */
  direction: z.enum(['in', 'out']),
  fromNumber: z.string(),
  toNumber: z.string(),
  /** `fromNumber` of an incoming call and `toNumber` of an outgoing one. Empty when the number is withheld. */
  remoteNumber: z.string(),
  /** The agent who placed or answered the call. */
  userId: makeNullable(z.string()),
  /** The user whose extension was dialled, by a teammate or from outside. */
  calleeId: makeNullable(z.string()),
  /** The recipient of the last transfer, which the panel's change feed reports. */
  transferredToId: makeNullable(z.string()),
  /** Oldest first. */
  transfers: z.array(transferSchema).default([]),
  /** The users who placed the call, answered it or received it by transfer. */
  participantIds: z.array(z.string()).default([]),
  /** The participants who have not transferred the call away. */
  connectedUserIds: z.array(z.string()).default([]),
  departmentId: makeNullable(z.string()),
  customerId: makeNullable(z.string()),
  /** Set only for a lead of the call's department. */
  leadId: makeNullable(z.string()),
  contact: makeNullable(contactSchema),
  /** On a consultation call, the call that waits on hold. After `isTransferred`, the callee is on that call. */
  heldCall: makeNullable(
    z.object({
      id: z.string(),
      remoteNumber: z.string(),
      contact: makeNullable(contactSchema),
      /** The user who waits, when the held call is internal. */
      teammateId: makeNullable(z.string()),
      isTransferred: z.boolean(),
    }),
  ),

  attempts: z.array(ringAttemptSchema).default([]),
  ringTimeoutSec: makeNullable(z.int()),
  /** While a phone rings: when it stops, and who would ring after it. */
  ringDeadline: makeNullable(timestampSchema),
  nextUserId: makeNullable(z.string()),

  startedAt: timestampSchema,
  answeredAt: makeNullable(timestampSchema),
  endedAt: makeNullable(timestampSchema),
  /** Null until the call is answered or ends. */
  outcome: makeNullable(callOutcomeSchema),
  /** While the call is live: when its reservations lapse and the sweep ends it. */
  expiresAt: makeNullable(timestampSchema),
  /** False while `endedAt` is the server's estimate, which the PBX's report replaces. */
  isEndReported: z.boolean().default(false),

  recordingKey: makeNullable(z.string()),
  recordingDurationSec: makeNullable(z.number()),
  summary: makeNullable(z.string()),
  sentiment: makeNullable(sentimentSchema),
  /** Becomes `pending` when an answered call ends. An unanswered call has no analysis. */
  analysisState: makeNullable(z.enum(['pending', 'ready', 'failed'])),
  updatedAt: timestampSchema,
});
export type Call = z.infer<typeof callSchema>;

export function isInternalCall(call: Pick<Call, 'direction' | 'calleeId'>): boolean {
  return call.direction === 'out' && call.calleeId !== null;
}
