import { z } from 'zod';
import { defineAction } from '../action';
import { mailboxNameSchema, mailMessageSchema, mailThreadIdSchema, mailThreadSchema, MAX_REPLY_LENGTH } from './mail';

const uidSchema = z.uint32().min(1);

export const listMailThreadsAction = defineAction({
  callable: 'mail',
  name: 'listMailThreads',
  input: z.object({ beforeUid: uidSchema.nullable().default(null) }),
  /** `nextUid` is the next page's `beforeUid`, and null on the last page. */
  output: z.object({ items: z.array(mailThreadSchema), nextUid: uidSchema.nullable(), version: z.string() }),
});

/** Returns the thread's messages, oldest first, and marks them read. */
export const readMailThreadAction = defineAction({
  callable: 'mail',
  name: 'readMailThread',
  input: z.object({ threadId: mailThreadIdSchema }),
  output: z.object({ items: z.array(mailMessageSchema), version: z.string() }),
});

/** The `reason` of a reply that the mail server refused for its recipients. */
export const RECIPIENT_REFUSED_REASON = 'recipient_refused';

export const sendMailReplyAction = defineAction({
  callable: 'mail',
  name: 'sendMailReply',
  /** `parentUid` is the inbox message being answered. A repeated `replyId` sends nothing more. */
  input: z.object({
    replyId: z.uuid(),
    threadId: mailThreadIdSchema,
    parentUid: uidSchema,
    text: z.string().trim().min(1).max(MAX_REPLY_LENGTH),
  }),
  output: z.null(),
});

export const getMailAttachmentLinkAction = defineAction({
  callable: 'mail',
  name: 'getMailAttachmentLink',
  input: z.object({ mailbox: mailboxNameSchema, uid: uidSchema, attachmentIndex: z.int().min(0) }),
  output: z.object({ url: z.string() }),
});
