import { compact, uniq } from 'es-toolkit';
import type { Chat } from '@/domain/chats/chat';
import {
  queryAssignedChats,
  queryBotChats,
  queryClosedChats,
  queryOpenChats,
  queryUnreadAssignedChats,
  queryWaitingChats,
} from '@/domain/chats/queries';
import { saveCounts } from '../core/counts';
import { hasRoutingChanged } from './chatChange';

function recountDepartmentChats(companyId: string, departmentId: string): Promise<void> {
  const filter = { departmentIds: [departmentId] };
  return saveCounts(companyId, `chatCounts/${departmentId}`, {
    open: queryOpenChats(filter),
    waiting: queryWaitingChats(filter),
    bot: queryBotChats(filter),
    closed: queryClosedChats(filter),
  });
}

function recountUserChats(companyId: string, userId: string): Promise<void> {
  return saveCounts(companyId, `userChatCounts/${userId}`, {
    mine: queryAssignedChats({ userId }),
    unread: queryUnreadAssignedChats({ userId }),
  });
}

/** Recounts the departments and owners whose counts a write to a chat can have changed. */
export async function updateChatCounts(companyId: string, before: Chat | null, after: Chat): Promise<void> {
  const isRerouted = hasRoutingChanged(before, after);
  if (!isRerouted && Boolean(before?.unread) === Boolean(after.unread)) return;

  const versions = compact([before, after]);
  const departmentIds = isRerouted ? uniq(versions.map((chat) => chat.departmentId)) : [];
  const ownerIds = uniq(compact(versions.map((chat) => chat.status === 'mine' && chat.assigneeId)));
  await Promise.all([
    ...departmentIds.map((departmentId) => recountDepartmentChats(companyId, departmentId)),
    ...ownerIds.map((userId) => recountUserChats(companyId, userId)),
  ]);
}
