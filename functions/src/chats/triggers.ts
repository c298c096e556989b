import { chatSchema } from '@/domain/chats/chat';
import { chatMessageSchema } from '@/domain/chats/message';
import { createTrigger } from '../core/trigger';
import { FILE_STORE_SECRETS } from '../files/fileStore';
import { webhookSecret } from '../site/webhook';
import { handleChatChange, handleMessageChange } from './changeHandlers';

export const onChatWritten = createTrigger('chats/{chatId}', chatSchema, handleChatChange, {
  secrets: [webhookSecret],
});

export const onChatMessageWritten = createTrigger(
  'chats/{chatId}/messages/{messageId}',
  chatMessageSchema,
  handleMessageChange,
  { secrets: [webhookSecret, ...FILE_STORE_SECRETS] },
);
