import type { ServerModule } from '../core/serverModule';

export const analysisModule: ServerModule = {};
