import { assignChatAction, moveChatAction } from '@/domain/chats/actions';
import { canTakeOverChat, chatSchema } from '@/domain/chats/chat';
import { buildCloseFields, buildHandBackFields, buildTakeOverFields } from '@/domain/chats/writes';
import { AppError, getErrorCode } from '@/domain/errors';
import type { DocumentFields } from '@/services/backend';
import { getSession } from '@/session/sessionStore';
import { callAction } from '@/sync/callAction';
import { runTransaction } from '@/sync/companyDatabase';
import { parseDocument } from '@/sync/parseDocument';
import { getChatPath } from './chatPath';

function claimChat(chatId: string): Promise<string> {
  const { userId } = getSession().access;
  return runTransaction(async (transaction) => {
    const chat = parseDocument(await transaction.getDocument(getChatPath(chatId)), chatSchema);
    if (!chat) throw new AppError('not_found', `Chat ${chatId} does not exist`);
    if (chat.status === 'mine' && chat.assigneeId) return chat.assigneeId;
    if (!canTakeOverChat(chat)) throw new AppError('conflict', `Chat ${chatId} has status ${chat.status}`);
    transaction.updateDocument(getChatPath(chatId), buildTakeOverFields(userId));
    return userId;
  });
}

/** Claims a chat that has no owner. Resolves to the id of its owner, which is a teammate's when they were first. */
export async function takeOverChat(chatId: string): Promise<string> {
  try {
    return await claimChat(chatId);
  } catch (error) {
    // The rules refuse a commit that lost the race. A second transaction reads the winner.
    if (getErrorCode(error) === 'forbidden') return claimChat(chatId);
    throw error;
  }
}

/** A transaction, so that a change which was reported as failed is not sent on reconnect. */
function updateChat(chatId: string, fields: DocumentFields): Promise<void> {
  return runTransaction(async (transaction) => transaction.updateDocument(getChatPath(chatId), fields), 1);
}

export function closeChat(chatId: string): Promise<void> {
  return updateChat(chatId, buildCloseFields(getSession().access.userId));
}

export function handBackChat(chatId: string): Promise<void> {
  return updateChat(chatId, buildHandBackFields(getSession().access.userId));
}

/** Gives a chat to a member of its department, or to the queue when `assigneeId` is null. */
export async function assignChat(chatId: string, assigneeId: string | null): Promise<void> {
  await callAction(assignChatAction, { chatId, assigneeId });
}

export async function moveChat(chatId: string, departmentId: string): Promise<void> {
  await callAction(moveChatAction, { chatId, departmentId });
}
