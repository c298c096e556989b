import { z } from 'zod';
import { makeNullable, timestampSchema } from '../fields';
import { collapseWhitespace, toPreview } from '../text';
import { productCardSchema } from './product';

export const MAX_MESSAGE_LENGTH = 4000;
const MAX_POLL_QUESTION_LENGTH = 200;
const MAX_POLL_OPTION_LENGTH = 100;
export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 6;

export const messageBodySchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);

function createLineSchema(maxLength: number) {
  return z.string().overwrite(collapseWhitespace).min(1).max(maxLength);
}

export const pollInputSchema = z.object({
  question: createLineSchema(MAX_POLL_QUESTION_LENGTH),
  options: z.array(createLineSchema(MAX_POLL_OPTION_LENGTH)).min(MIN_POLL_OPTION_COUNT).max(MAX_POLL_OPTION_COUNT),
});
export type PollInput = z.infer<typeof pollInputSchema>;

const pollSchema = z.object({ question: z.string(), options: z.array(z.string()), votes: z.array(z.int()) });
export type Poll = z.infer<typeof pollSchema>;

/** What a system line reports. The message's `agentId` is the user who caused it, or null for the server. */
const chatEventSchema = z.object({
  type: z.enum([
    /** The bot asked for a person. */
    'handed_off',
    'took_over_from_bot',
    'took_over',
    'handed_back',
    /** Passed or reassigned to `userId`. */
    'assigned',
    /** Passed to the queue of `departmentId`. */
    'moved',
    /** Returned to the queue because `userId` became unavailable. */
    'released',
    'closed',
    /** The visitor wrote after the closing. */
    'reopened',
  ]),
  /** The new owner, or the previous one when the chat has none. */
  userId: makeNullable(z.string()),
  departmentId: z.string(),
});
export type ChatEvent = z.infer<typeof chatEventSchema>;

export const chatMessageSchema = z.object({
  id: z.string(),
  chatId: z.string(),
  sender: z.enum(['visitor', 'bot', 'agent', 'system']),
  agentId: makeNullable(z.string()),
  kind: z.enum(['text', 'file', 'product', 'poll', 'event']),
  body: makeNullable(z.string()),
  /** The object's key, relative to the file store's URL. Only a signed link can read it. */
  fileUrl: makeNullable(z.string()),
  fileName: makeNullable(z.string()),
  fileBytes: makeNullable(z.int()),
  fileType: makeNullable(z.string()),
  productId: makeNullable(z.string()),
  product: makeNullable(productCardSchema),
  poll: makeNullable(pollSchema),
  event: makeNullable(chatEventSchema),
  sentAt: timestampSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** A message's kind and the fields of that kind. */
export type MessageContent = Pick<ChatMessage, 'kind'> &
  Partial<Omit<ChatMessage, 'id' | 'chatId' | 'sender' | 'agentId' | 'sentAt'>>;

export const messagePreviewSchema = chatMessageSchema.pick({ sender: true, agentId: true, kind: true }).extend({
  messageId: z.string(),
  /** The body, file name, product name or poll question, on one short line. */
  text: z.string(),
});
export type MessagePreview = z.infer<typeof messagePreviewSchema>;

export function buildMessagePreview(
  message: MessageContent & Pick<ChatMessage, 'id' | 'sender' | 'agentId'>,
): MessagePreview {
  const { id, sender, agentId, kind, body, fileName, product, poll } = message;
  const text = toPreview(body ?? fileName ?? product?.name ?? poll?.question ?? '');
  return { messageId: id, sender, agentId, kind, text };
}
