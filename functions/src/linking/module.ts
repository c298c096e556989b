import type { ServerModule } from '../core/serverModule';
import { expireHeartbeats } from './expireHeartbeats';
import { sessionActions } from './sessionActions';

export const linkingModule: ServerModule = { actions: sessionActions, sweep: expireHeartbeats };
