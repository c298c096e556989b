import type { ServerModule } from '../core/serverModule';
import { defineChangeFeed } from '../panel/changeFeed';
import { callActions } from './callActions';
import { callRoutes } from './callRoutes';
import { credentialRoutes } from './credentialRoutes';
import { expireCalls } from './expireCalls';

const callFeed = defineChangeFeed('calls', [
  'direction',
  'fromNumber',
  'toNumber',
  'userId',
  'calleeId',
  'transferredToId',
  'departmentId',
  'customerId',
  'leadId',
  'attempts',
  'startedAt',
  'answeredAt',
  'endedAt',
  'outcome',
  'recordingKey',
  'recordingDurationSec',
  'summary',
  'sentiment',
  'analysisState',
]);

export const pbxModule: ServerModule = {
  routes: { pbx: [...callRoutes, ...credentialRoutes], panel: [callFeed] },
  actions: callActions,
  sweep: expireCalls,
};
