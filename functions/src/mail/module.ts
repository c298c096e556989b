import type { ServerModule } from '../core/serverModule';

export const mailModule: ServerModule = {};
