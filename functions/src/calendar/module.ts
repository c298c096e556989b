import type { ServerModule } from '../core/serverModule';
import { declineEventHandler } from './declineEvent';
import { eventRoutes } from './eventRoutes';

export const calendarModule: ServerModule = { routes: { panel: eventRoutes }, actions: [declineEventHandler] };
