import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { createChatUploadAction, getChatFileLinkAction, sendChatFileAction } from '@/domain/chats/actions';
import { chatSchema, isChatOwner } from '@/domain/chats/chat';
import type { MessageContent } from '@/domain/chats/message';
import { buildAgentMessageFields } from '@/domain/chats/writes';
import { AppError } from '@/domain/errors';
import { assertDepartmentMember } from '../core/access';
import { handleAction } from '../core/callable';
import { firestore, requireDocument } from '../core/firestore';
import { getChatRef, getMessageRef, readChat, type MessageAddress } from './chatDocuments';
import { createMessageFileLink, createMessageUpload, saveFileMessage } from './chatFiles';

async function assertChatOwner({ companyId, chatId }: MessageAddress, userId: string, transaction?: Transaction) {
  const chat = await requireDocument(getChatRef(companyId, chatId), chatSchema, transaction);
  if (!isChatOwner(chat, userId)) throw new AppError('forbidden', 'Only the owner of a chat sends files in it');
}

function createAgentMessage(address: MessageAddress, userId: string, content: MessageContent): Promise<boolean> {
  const messageRef = getMessageRef(address);
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(messageRef)).exists) return false;
    await assertChatOwner(address, userId, transaction);
    const fields = buildAgentMessageFields(address.chatId, userId, content);
    transaction.create(messageRef, { ...fields, sentAt: FieldValue.serverTimestamp() });
    return true;
  });
}

export const fileActions = [
  handleAction(createChatUploadAction, async ({ chatId, messageId, ...file }, { companyId, userId }) => {
    const address = { companyId, chatId, messageId };
    await assertChatOwner(address, userId);
    return createMessageUpload(address, file);
  }),

  handleAction(sendChatFileAction, async ({ chatId, messageId, fileName }, caller) => {
    const address = { companyId: caller.companyId, chatId, messageId };
    assertDepartmentMember(caller, (await readChat(caller.companyId, chatId)).departmentId);
    await saveFileMessage(address, fileName, (content) => createAgentMessage(address, caller.userId, content));
    return null;
  }),

  handleAction(getChatFileLinkAction, async ({ chatId, messageId }, caller) => {
    assertDepartmentMember(caller, (await readChat(caller.companyId, chatId)).departmentId);
    return createMessageFileLink({ companyId: caller.companyId, chatId, messageId });
  }),
];
