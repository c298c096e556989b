import type { ServerModule } from '../core/serverModule';
import { deleteDepartmentNotifications, deleteExpiredNotifications } from './deleteNotifications';
import { endShiftHandler } from './endShift';

export const notificationsModule: ServerModule = {
  actions: [endShiftHandler],
  sweep: deleteExpiredNotifications,
  releaseOwnership: deleteDepartmentNotifications,
};
