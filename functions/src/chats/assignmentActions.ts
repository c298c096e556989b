import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { ASSIGNEE_OFF_SHIFT_REASON, assignChatAction, moveChatAction } from '@/domain/chats/actions';
import { canAssignChat, chatSchema, isChatOwner, type Chat } from '@/domain/chats/chat';
import { buildStatusFields } from '@/domain/chats/writes';
import { queryDepartmentMembers } from '@/domain/directory/queries';
import { AppError } from '@/domain/errors';
import { handleAction } from '../core/callable';
import { firestore, readQuery, requireDocument } from '../core/firestore';
import { readUser } from '../core/users';
import { buildQueueFields, getChatRef } from './chatDocuments';

async function assertCanOwnChat(companyId: string, userId: string, chat: Chat, transaction: Transaction) {
  const user = await readUser(companyId, userId, transaction);
  if (!user?.departmentIds.includes(chat.departmentId)) {
    throw new AppError('invalid_argument', `assigneeId: ${userId} is not in department ${chat.departmentId}`);
  }
  if (user.availability === 'off_shift') {
    throw new AppError('conflict', `assigneeId: ${userId} is off shift`, ASSIGNEE_OFF_SHIFT_REASON);
  }
}

export const assignmentActions = [
  handleAction(assignChatAction, async ({ chatId, assigneeId }, caller) => {
    const { companyId, userId: actorId } = caller;
    const chatRef = getChatRef(companyId, chatId);
    await firestore.runTransaction(async (transaction) => {
      const chat = await requireDocument(chatRef, chatSchema, transaction);
      const isApplied = assigneeId ? isChatOwner(chat, assigneeId) : chat.status === 'waiting';
      const isRepeatedRequest = isApplied && chat.statusChangedBy === actorId;
      if (!isRepeatedRequest && !canAssignChat(chat, caller)) {
        throw new AppError('forbidden', 'Only the owner or a manager of the department assigns an open chat');
      }
      if (isApplied) return;
      if (!assigneeId) {
        transaction.update(chatRef, buildQueueFields(chat.unansweredSince, actorId));
        return;
      }
      await assertCanOwnChat(companyId, assigneeId, chat, transaction);
      transaction.update(chatRef, {
        ...buildStatusFields({ status: 'mine', assigneeId, actorId }, FieldValue.serverTimestamp()),
        // The chat stays unread, with its badge and alert, until the new owner opens it.
        unread: Math.max(chat.unread, 1),
      });
    });
    return null;
  }),

  handleAction(moveChatAction, async ({ chatId, departmentId }, { companyId, userId }) => {
    const chatRef = getChatRef(companyId, chatId);
    const [member] = await readQuery(companyId, { ...queryDepartmentMembers({ departmentId }), pageSize: 1 });
    await firestore.runTransaction(async (transaction) => {
      const chat = await requireDocument(chatRef, chatSchema, transaction);
      if (chat.status === 'waiting' && chat.departmentId === departmentId && chat.statusChangedBy === userId) return;
      if (!isChatOwner(chat, userId)) throw new AppError('forbidden', 'Only the owner moves a chat');
      if (!member) throw new AppError('invalid_argument', `departmentId: ${departmentId} has no members`);
      transaction.update(chatRef, { ...buildQueueFields(chat.unansweredSince, userId), departmentId });
    });
    return null;
  }),
];
