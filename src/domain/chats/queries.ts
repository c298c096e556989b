import { defineQuery } from '../query';
import { chatSchema, LIST_RANK_BY_STATUS } from './chat';
import { chatMessageSchema } from './message';
import { productSchema } from './product';

/** The queue with the longest wait first, then the other open chats with the latest message first. */
export const queryOpenChats = defineQuery({
  path: 'chats',
  schema: chatSchema,
  filters: [['listRank', '<', LIST_RANK_BY_STATUS.closed]],
  parameters: { departmentIds: ['departmentId', 'in'] },
  orderBy: [
    ['listRank', 'asc'],
    ['waitingSince', 'asc'],
    ['lastMessageAt', 'desc'],
  ],
  pageSize: 25,
});

export const queryWaitingChats = defineQuery({
  ...queryOpenChats.declaration,
  filters: [['status', '==', 'waiting']],
  orderBy: [['waitingSince', 'asc']],
});

export const queryBotChats = defineQuery({
  ...queryOpenChats.declaration,
  filters: [['status', '==', 'bot']],
  orderBy: [['lastMessageAt', 'desc']],
});

export const queryClosedChats = defineQuery({ ...queryBotChats.declaration, filters: [['status', '==', 'closed']] });

export const queryOwnChats = defineQuery({
  ...queryBotChats.declaration,
  filters: [['status', '==', 'mine']],
  parameters: { departmentIds: ['departmentId', 'in'], userId: ['assigneeId', '=='] },
});

/** For the server: the rules refuse a phone's query that has no department filter. */
export const queryAssignedChats = defineQuery({
  path: 'chats',
  schema: chatSchema,
  filters: [['status', '==', 'mine']],
  parameters: { userId: ['assigneeId', '=='] },
  pageSize: 100,
});

export const queryUnreadAssignedChats = defineQuery({
  ...queryAssignedChats.declaration,
  filters: [
    ['status', '==', 'mine'],
    ['unread', '>', 0],
  ],
});

export const queryUnansweredChats = defineQuery({
  path: 'chats',
  schema: chatSchema,
  filters: [['status', '==', 'mine']],
  parameters: { before: ['unansweredSince', '<='] },
  orderBy: [['unansweredSince', 'asc']],
  pageSize: 500,
  isCollectionGroup: true,
});

/** Newest first. */
export const queryChatMessages = defineQuery({
  path: 'chats/{chatId}/messages',
  schema: chatMessageSchema,
  orderBy: [['sentAt', 'desc']],
  pageSize: 30,
});

/** Oldest first. */
export const queryChatTranscript = defineQuery({
  ...queryChatMessages.declaration,
  orderBy: [['sentAt', 'asc']],
  pageSize: 100,
});

export const queryProducts = defineQuery({
  path: 'products',
  schema: productSchema,
  orderBy: [['sortName', 'asc']],
  pageSize: 25,
});

export const queryProductsByToken = defineQuery({
  ...queryProducts.declaration,
  parameters: { token: ['searchTokens', 'array-contains'] },
});
