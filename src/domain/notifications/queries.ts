import { z } from 'zod';
import { defineQuery } from '../query';
import { notificationSchema } from './notification';

export const queryUserNotifications = defineQuery({
  path: 'notifications',
  schema: notificationSchema,
  filters: [['isCleared', '==', false]],
  parameters: { userId: ['userId', '=='] },
  orderBy: [['createdAt', 'desc']],
  pageSize: 30,
});

export const querySubjectNotifications = defineQuery({
  path: 'notifications',
  schema: notificationSchema,
  filters: [['isCleared', '==', false]],
  parameters: { subjectPath: ['subjectPath', '=='] },
  pageSize: 500,
});

export const queryUserDepartmentNotifications = defineQuery({
  path: 'notifications',
  schema: notificationSchema,
  parameters: { userId: ['userId', '=='], departmentIds: ['departmentId', 'in'] },
  pageSize: 500,
});

export const queryExpiredNotifications = defineQuery({
  path: 'notifications',
  // A malformed document expires too.
  schema: z.object({ id: z.string() }),
  parameters: { before: ['createdAt', '<'] },
  orderBy: [['createdAt', 'asc']],
  pageSize: 5000,
  isCollectionGroup: true,
});
