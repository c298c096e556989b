import type { ServerModule } from '../core/serverModule';
import { recordingActions } from './recordingActions';
import { recordingRoutes } from './recordingRoutes';
import { sweepAnalyses } from './sweepAnalyses';

export const analysisModule: ServerModule = {
  routes: { pbx: recordingRoutes },
  actions: recordingActions,
  sweep: sweepAnalyses,
};
