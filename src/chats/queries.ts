import { queryOpenChats } from '@/domain/chats/queries';
import { defineQuery } from '@/domain/query';

export const queryOpenChatsByToken = defineQuery({
  ...queryOpenChats.declaration,
  parameters: { departmentIds: ['departmentId', 'in'], token: ['searchTokens', 'array-contains'] },
  pageSize: 15,
});
