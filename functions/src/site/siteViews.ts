import { omit } from 'es-toolkit';
import type { Chat } from '@/domain/chats/chat';
import type { ChatMessage } from '@/domain/chats/message';
import { readUser } from '../core/users';
import { createDownloadLink } from '../files/fileStore';

/** Returns a message as the website sees it: with an ISO time and, for a file, a short-lived link. */
export async function toSiteMessage(message: ChatMessage) {
  const { fileUrl, fileName, sentAt } = message;
  return {
    ...omit(message, ['event']),
    fileUrl: fileUrl && fileName ? (await createDownloadLink(fileUrl, fileName)).url : null,
    sentAt: new Date(sentAt).toISOString(),
  };
}

export async function readSiteStatus(companyId: string, { status, assigneeId }: Chat) {
  const agent = await readUser(companyId, assigneeId);
  return { status, agentName: agent?.name ?? null };
}
