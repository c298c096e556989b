import type { ServerModule } from '../core/serverModule';

export const siteModule: ServerModule = {};
