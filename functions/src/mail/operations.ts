import type { z } from 'zod';
import type { Access } from '@/domain/linking/access';
import type { getMailAttachmentLinkAction, sendMailReplyAction } from '@/domain/mail/actions';
import { createAttachmentLink } from './attachmentLink';
import { runImapSession } from './imapSession';
import { clearMailboxVersion, refreshMailboxSummary } from './mailboxSummary';
import { sendReply } from './sendReply';
import { readThreadPage } from './threadList';
import { readThreadMessages } from './threadMessages';

const MESSAGES_PER_PAGE = 25;

export function listThreads({ beforeUid }: { beforeUid: number | null }, { companyId }: Access) {
  return runImapSession(companyId, async (session) => {
    // The version is read first, so that mail arriving meanwhile makes it stale rather than being missed.
    const version = await refreshMailboxSummary(session);
    return { ...(await readThreadPage(session, beforeUid, MESSAGES_PER_PAGE)), version };
  });
}

export function readThread({ threadId }: { threadId: string }, { companyId }: Access) {
  return runImapSession(companyId, async (session) => {
    const items = await readThreadMessages(session, threadId);
    return { items, version: await refreshMailboxSummary(session) };
  });
}

export async function replyToThread(input: z.infer<typeof sendMailReplyAction.input>, { companyId, userId }: Access) {
  await runImapSession(companyId, (session) => sendReply(session, userId, input));
  return null;
}

export function getAttachmentLink(input: z.infer<typeof getMailAttachmentLinkAction.input>, { companyId }: Access) {
  return runImapSession(companyId, (session) => createAttachmentLink(session, input));
}

export async function pollMailbox(companyId: string): Promise<void> {
  await runImapSession(companyId, refreshMailboxSummary).catch(() => clearMailboxVersion(companyId));
}
