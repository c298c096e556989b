import { z } from 'zod';
import { openThreadAction } from '@/domain/team/actions';
import { buildTeamMessageFields, getThreadPath, recipientSchema } from '@/domain/team/thread';
import { getSession } from '@/session/sessionStore';
import { callAction } from '@/sync/callAction';
import { createMessageDocument } from '@/sync/createMessageDocument';
import { createOutbox } from '@/sync/outbox';

export const teamOutbox = createOutbox({
  name: 'teamMessageOutbox',
  contentSchema: z.object({
    text: z.string(),
    /** Set when the thread must be created before the message. */
    newRecipient: recipientSchema.nullable(),
  }),
  async deliverEntry(entry) {
    const { threadId, content } = entry;
    const fields = buildTeamMessageFields(threadId, getSession().access.userId, content.text);
    if (content.newRecipient) await callAction(openThreadAction, content.newRecipient);
    await createMessageDocument(`${getThreadPath(threadId)}/messages`, entry, fields);
  },
});
