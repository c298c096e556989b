import type { ServerModule } from '../core/serverModule';
import { FILE_STORE_SECRETS } from './fileStore';

export const filesModule: ServerModule = {
  secrets: { app: FILE_STORE_SECRETS, site: FILE_STORE_SECRETS, pbx: FILE_STORE_SECRETS },
};
