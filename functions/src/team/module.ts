import type { ServerModule } from '../core/serverModule';

export const teamModule: ServerModule = {};
