import type { ServerModule } from '../core/serverModule';

export const calendarModule: ServerModule = {};
