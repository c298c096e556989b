import type { ServerModule } from '../core/serverModule';

export const chatsModule: ServerModule = {};
