import type { ServerModule } from '../core/serverModule';

export const customersModule: ServerModule = {};
