import type { ServerModule } from '../core/serverModule';
import { FILE_STORE_SECRETS } from '../files/fileStore';
import { recordingActions } from './recordingActions';
import { recordingRoutes } from './recordingRoutes';
import { sweepAnalyses } from './sweepAnalyses';

export const analysisModule: ServerModule = {
  routes: { pbx: recordingRoutes },
  actions: recordingActions,
  secrets: { pbx: FILE_STORE_SECRETS, app: FILE_STORE_SECRETS },
  sweep: sweepAnalyses,
};
