import type { ServerModule } from '../core/serverModule';

export const trafficModule: ServerModule = {};
