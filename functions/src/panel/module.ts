import type { ServerModule } from '../core/serverModule';
import { departmentRoutes } from './departmentRoutes';
import { extensionRoutes } from './extensionRoutes';
import { settingsRoutes } from './settingsRoutes';
import { userRoutes } from './userRoutes';

export const panelModule: ServerModule = {
  routes: { panel: [...settingsRoutes, ...userRoutes, ...departmentRoutes, ...extensionRoutes] },
};
