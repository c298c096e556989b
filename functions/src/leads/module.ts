import type { ServerModule } from '../core/serverModule';

export const leadsModule: ServerModule = {};
