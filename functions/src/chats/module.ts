import type { ServerModule } from '../core/serverModule';
import { assignmentActions } from './assignmentActions';
import { fileActions } from './fileActions';
import { productRoutes } from './productRoutes';
import { releaseStrandedChats, releaseUserChats } from './releaseChats';

export const chatsModule: ServerModule = {
  routes: { panel: productRoutes },
  actions: [...assignmentActions, ...fileActions],
  sweep: releaseStrandedChats,
  releaseOwnership: ({ companyId, userId, departmentIds }) => releaseUserChats(companyId, userId, departmentIds),
};
