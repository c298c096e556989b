import { userSchema } from '@/domain/directory/user';
import { defineQuery } from '@/domain/query';

export const queryUsersByExtensionRange = defineQuery({
  path: 'users',
  schema: userSchema,
  parameters: { first: ['extensionNumber', '>='], last: ['extensionNumber', '<='] },
  orderBy: [['extensionNumber', 'asc']],
  pageSize: 6,
});
