import { isChatOwner, type Chat } from '@/domain/chats/chat';
import { queryAssignedChats, queryUnansweredChats } from '@/domain/chats/queries';
import { getPresence } from '@/domain/directory/presence';
import { toTimeValue } from '@/domain/timeValue';
import { readAllCollectionGroupPages, readAllPages } from '../core/firestore';
import { readUser } from '../core/users';
import { queueChatIf } from './chatDocuments';

const MAX_UNANSWERED_MS = 3 * 60_000;

/** Returns the user's chats to their queues: all of them, or those of `departmentIds`. The chat trigger alerts. */
export async function releaseUserChats(companyId: string, userId: string, departmentIds?: string[]): Promise<void> {
  const shouldRelease = (chat: Chat) =>
    isChatOwner(chat, userId) && (departmentIds?.includes(chat.departmentId) ?? true);
  const chats = await readAllPages(companyId, queryAssignedChats({ userId }));
  await Promise.all(chats.filter(shouldRelease).map((chat) => queueChatIf(companyId, chat.id, shouldRelease)));
}

async function isOwnerAbsent(companyId: string, { assigneeId }: Chat, now: number): Promise<boolean> {
  const owner = await readUser(companyId, assigneeId);
  return !owner || ['offline', 'off_shift'].includes(getPresence(owner, now));
}

/** The owner may have replied or passed the chat on since it was read. */
function queueChatIfUnchanged(companyId: string, chat: Chat) {
  return queueChatIf(
    companyId,
    chat.id,
    (current) => current.statusChangedAt === chat.statusChangedAt && current.unansweredSince === chat.unansweredSince,
  );
}

/** Returns to the queue each chat whose owner is absent while its visitor has waited `MAX_UNANSWERED_MS`. */
export async function releaseStrandedChats(now: number): Promise<void> {
  const query = queryUnansweredChats({ before: toTimeValue(now - MAX_UNANSWERED_MS) });
  const chats = await readAllCollectionGroupPages(query);
  await Promise.all(
    chats.map(async ({ companyId, item: chat }) => {
      if (await isOwnerAbsent(companyId, chat, now)) await queueChatIfUnchanged(companyId, chat);
    }),
  );
}
