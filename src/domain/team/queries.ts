import { extensionSchema } from '../directory/extension';
import { queryUsers } from '../directory/queries';
import { defineQuery } from '../query';
import { toTimeValue } from '../timeValue';
import { readMarkSchema } from './readMark';
import { teamMessageSchema, teamThreadSchema } from './thread';

/** The user's direct threads that have a message, latest first. */
export const queryDirectThreads = defineQuery({
  path: 'threads',
  schema: teamThreadSchema,
  filters: [['lastMessageAt', '>', toTimeValue(0)]],
  parameters: { userId: ['memberIds', 'array-contains'] },
  orderBy: [['lastMessageAt', 'desc']],
  pageSize: 20,
});

export const queryLatestDirectThread = defineQuery({ ...queryDirectThreads.declaration, pageSize: 1 });

/** Newest first. */
export const queryTeamMessages = defineQuery({
  path: 'threads/{threadId}/messages',
  schema: teamMessageSchema,
  orderBy: [['sentAt', 'desc']],
  pageSize: 30,
});

/** For counting. The page size caps the count at one billed read, above the largest number that a badge shows. */
export const queryTeamMessagesSince = defineQuery({
  ...queryTeamMessages.declaration,
  parameters: { start: ['sentAt', '>='] },
  pageSize: 1000,
});

export const queryUnreadMarks = defineQuery({
  path: 'users/{userId}/readMarks',
  schema: readMarkSchema,
  filters: [['unreadCount', '>', 0]],
  orderBy: [['unreadCount', 'desc']],
  pageSize: 200,
});

export const queryUsersByToken = defineQuery({
  ...queryUsers.declaration,
  parameters: { token: ['searchTokens', 'array-contains'] },
  pageSize: 15,
});

export const queryExtensions = defineQuery({
  path: 'extensions',
  schema: extensionSchema,
  orderBy: [['number', 'asc']],
  pageSize: 20,
});
