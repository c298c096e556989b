import type { ServerModule } from '../core/serverModule';

export const pbxModule: ServerModule = {};
