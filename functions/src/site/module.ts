import type { ServerModule } from '../core/serverModule';
import { chatRoutes } from './chatRoutes';
import { messageRoutes } from './messageRoutes';

export const siteModule: ServerModule = { routes: { site: [...messageRoutes, ...chatRoutes] } };
