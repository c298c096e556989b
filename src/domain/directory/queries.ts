import { defineQuery } from '../query';
import { departmentSchema } from './department';
import { extensionSchema } from './extension';
import { heartbeatSchema } from './presence';
import { userSchema } from './user';

export const queryUsers = defineQuery({
  path: 'users',
  schema: userSchema,
  filters: [['deleted', '==', false]],
  orderBy: [['sortName', 'asc']],
  pageSize: 50,
});

export const queryDepartmentMembers = defineQuery({
  ...queryUsers.declaration,
  parameters: { departmentId: ['departmentIds', 'array-contains'] },
});

export const queryDepartments = defineQuery({
  path: 'departments',
  schema: departmentSchema,
  filters: [['deleted', '==', false]],
  orderBy: [['name', 'asc']],
  pageSize: 50,
});

export const queryDepartmentsByNumbers = defineQuery({
  path: 'departments',
  schema: departmentSchema,
  parameters: { numbers: ['numbers', 'array-contains-any'] },
  pageSize: 2,
});

export const queryExtensionByNumber = defineQuery({
  path: 'extensions',
  schema: extensionSchema,
  parameters: { number: ['number', '=='] },
  pageSize: 1,
});

export const queryExtensionsByNumbers = defineQuery({
  ...queryExtensionByNumber.declaration,
  parameters: { numbers: ['number', 'in'] },
});

export const queryStaleHeartbeats = defineQuery({
  path: 'heartbeats',
  schema: heartbeatSchema,
  parameters: { before: ['at', '<'] },
  orderBy: [['at', 'asc']],
  pageSize: 500,
  isCollectionGroup: true,
});

export const queryUsersByExtensionRange = defineQuery({
  path: 'users',
  schema: userSchema,
  parameters: { first: ['extensionNumber', '>='], last: ['extensionNumber', '<='] },
  orderBy: [['extensionNumber', 'asc']],
  pageSize: 6,
});
