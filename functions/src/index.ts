import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '@/domain/action';
import { authenticateCaller } from './core/access';
import { createCallable } from './core/callable';
import { createHttpApi } from './core/httpApi';
import { linkActions } from './linking/linkActions';
import { listActions, listRoutes, listSecrets, runSweeps } from './registry';

export const panel = createHttpApi('panel', listRoutes('panel'), { secrets: listSecrets('panel') });
export const site = createHttpApi('site', listRoutes('site'), { secrets: listSecrets('site') });
// One instance stays warm, because a caller hears a cold start as silence.
export const pbx = createHttpApi('pbx', listRoutes('pbx'), { secrets: listSecrets('pbx'), minInstances: 1 });

export const link = createCallable(async () => null, linkActions);
export const app = createCallable(authenticateCaller, listActions('app'), { secrets: listSecrets('app') });
export const mail = createCallable(authenticateCaller, listActions('mail'), {
  secrets: listSecrets('mail'),
  memory: '1GiB',
  concurrency: 8,
});

export const sweep = onSchedule(
  { schedule: 'every 1 minutes', region: FUNCTIONS_REGION, secrets: listSecrets('sweep') },
  () => runSweeps(Date.now()),
);

export * from './analysis/triggers';
export * from './calendar/triggers';
export * from './chats/triggers';
export * from './leads/triggers';
export * from './team/triggers';
