import type { ServerModule } from '../core/serverModule';

export const filesModule: ServerModule = {};
