import type { ServerModule } from '../core/serverModule';
import { openThreadHandler } from './openThread';

export const teamModule: ServerModule = { actions: [openThreadHandler] };
