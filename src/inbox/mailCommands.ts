import { omit } from 'es-toolkit';
import { z } from 'zod';
import { getMailAttachmentLinkAction, sendMailReplyAction } from '@/domain/mail/actions';
import type { MailMessage } from '@/domain/mail/mail';
import { openLink } from '@/lib/openLink';
import { createId } from '@/services/ids';
import { createPersistedStore } from '@/session/scopedStore';
import { callAction } from '@/sync/callAction';
import { MAIL_REQUEST_TIMEOUT_MS } from './mailSource';
import { refreshMailMessages } from './useMail';

/** Each thread's unconfirmed reply. Sending the same text again reuses its id, also after a restart. */
const useReplyAttemptStore = createPersistedStore(
  'mailReplyAttempts',
  z.record(z.string(), z.object({ replyId: z.string(), text: z.string() })),
  {},
);

export async function sendMailReply(threadId: string, parent: MailMessage, text: string): Promise<void> {
  const previousAttempt = useReplyAttemptStore.getState()[threadId];
  const attempt = previousAttempt?.text === text ? previousAttempt : { replyId: createId(), text };
  useReplyAttemptStore.setState({ [threadId]: attempt });

  await callAction(sendMailReplyAction, { ...attempt, threadId, parentUid: parent.uid }, MAIL_REQUEST_TIMEOUT_MS);

  useReplyAttemptStore.setState((attempts) => omit(attempts, [threadId]), true);
  refreshMailMessages(threadId);
}

export async function openMailAttachment({ mailbox, uid }: MailMessage, attachmentIndex: number): Promise<void> {
  const { url } = await callAction(
    getMailAttachmentLinkAction,
    { mailbox, uid, attachmentIndex },
    MAIL_REQUEST_TIMEOUT_MS,
  );
  openLink(url);
}
