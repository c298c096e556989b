import type { ServerModule } from '../core/serverModule';

export const widgetsModule: ServerModule = {};
