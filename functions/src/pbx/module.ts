import type { ServerModule } from '../core/serverModule';
import { FILE_STORE_SECRETS } from '../files/fileStore';
import { callActions } from './callActions';
import { callLogRoutes } from './callLogRoutes';
import { callRoutes } from './callRoutes';
import { credentialRoutes } from './credentialRoutes';
import { expireCalls } from './expireCalls';

export const pbxModule: ServerModule = {
  routes: { pbx: [...callRoutes, ...credentialRoutes], panel: callLogRoutes },
  actions: callActions,
  secrets: { panel: FILE_STORE_SECRETS },
  sweep: expireCalls,
};
