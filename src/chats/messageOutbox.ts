import { isNull, omitBy } from 'es-toolkit';
import { chatMessageSchema, type MessageContent } from '@/domain/chats/message';
import { buildAgentMessageFields } from '@/domain/chats/writes';
import { getSession } from '@/session/sessionStore';
import { createMessageDocument } from '@/sync/createMessageDocument';
import { createOutbox } from '@/sync/outbox';
import { getChatPath } from './chatPath';

/** Outgoing texts, product cards and polls. A thread's id is its chat's. */
export const messageOutbox = createOutbox<MessageContent>({
  name: 'chatMessageOutbox',
  contentSchema: chatMessageSchema.pick({ kind: true, body: true, productId: true, product: true, poll: true }),
  deliverEntry(entry) {
    const fields = buildAgentMessageFields(entry.threadId, getSession().access.userId, entry.content);
    // Restored content has nulls for the fields of other kinds, which the rules refuse.
    return createMessageDocument(`${getChatPath(entry.threadId)}/messages`, entry, omitBy(fields, isNull));
  },
});
