import { defineQuery } from '../query';
import { notificationSchema } from './notification';

export const querySubjectNotifications = defineQuery({
  path: 'notifications',
  schema: notificationSchema,
  filters: [['isCleared', '==', false]],
  parameters: { subjectPath: ['subjectPath', '=='] },
  pageSize: 500,
});
