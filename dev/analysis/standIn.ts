import { HOST } from '../addresses';
import { FailureSwitch } from '../failureSwitch';
import { listenHttp } from '../listen';
import { PORTS } from '../ports';
import type { StandIn } from '../standIn';
import { ANALYSIS_API_KEY, analysisServer } from './analysisServer';
import { faultRouter } from './faults';

const failureSwitch = new FailureSwitch('analysis', 'Call analysis');

export const analysisStandIn: StandIn = {
  ports: [PORTS.analysis],
  functionSettings: {
    ANALYSIS_URL: `http://${HOST}:${PORTS.analysis}/v1`,
    ANALYSIS_TRANSCRIPTION_MODEL: 'scripted',
    ANALYSIS_SUMMARY_MODEL: 'scripted',
    ANALYSIS_TIMEOUT_SEC: '15',
  },
  functionSecrets: { ANALYSIS_API_KEY },
  router: faultRouter,
  start: () => listenHttp(failureSwitch.guardHttp(analysisServer), PORTS.analysis),
};
