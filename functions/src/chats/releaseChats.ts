import { isChatOwner, type Chat } from '@/domain/chats/chat';
import { queryAssignedChats, queryUnansweredChats } from '@/domain/chats/queries';
import { getPresence } from '@/domain/directory/presence';
import { userSchema } from '@/domain/directory/user';
import { toTimeValue } from '@/domain/timeValue';
import { getDocumentRef, readAllPages, readCollectionGroup, readDocument } from '../core/firestore';
import { queueChatIf } from './chatDocuments';

const MAX_UNANSWERED_MS = 3 * 60_000;

/** Returns the user's chats to their queues: all of them, or those of `departmentIds`. The chat trigger alerts. */
export async function releaseUserChats(companyId: string, userId: string, departmentIds?: string[]): Promise<void> {
  const shouldRelease = (chat: Chat) =>
    isChatOwner(chat, userId) && (departmentIds?.includes(chat.departmentId) ?? true);
  const chats = await readAllPages(companyId, queryAssignedChats({ userId }));
  await Promise.all(chats.filter(shouldRelease).map((chat) => queueChatIf(companyId, chat.id, shouldRelease)));
}

async function releaseIfOwnerAbsent(companyId: string, chat: Chat, now: number): Promise<void> {
  const owner = await readDocument(getDocumentRef(companyId, `users/${chat.assigneeId}`), userSchema);
  if (owner && !['offline', 'off_shift'].includes(getPresence(owner, now))) return;
  await queueChatIf(
    companyId,
    chat.id,
    (current) => current.statusChangedAt === chat.statusChangedAt && current.unansweredSince === chat.unansweredSince,
  );
}

/** Returns to the queue each chat whose owner is absent while its visitor has waited `MAX_UNANSWERED_MS`. */
export async function releaseStrandedChats(now: number): Promise<void> {
  const chats = await readCollectionGroup(queryUnansweredChats({ before: toTimeValue(now - MAX_UNANSWERED_MS) }));
  await Promise.all(chats.map(({ companyId, item }) => releaseIfOwnerAbsent(companyId, item, now)));
}
