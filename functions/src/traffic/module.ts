import type { ServerModule } from '../core/serverModule';
import { trafficRoutes } from './trafficRoutes';

export const trafficModule: ServerModule = { routes: { panel: trafficRoutes } };
