import { minBy } from 'es-toolkit';
import type { LoadState, LoadStatus } from './liveData';

const STATUS_PRECEDENCE: LoadStatus[] = ['failed', 'offline', 'loading', 'ready'];

/** Returns the state of a view that needs all of `states`. Its `retry` restarts those that failed. */
export function combineLoadStates(states: readonly LoadState[]): LoadState {
  const state = minBy(states, ({ status }) => STATUS_PRECEDENCE.indexOf(status));
  return {
    status: state?.status ?? 'ready',
    errorCode: state?.errorCode ?? null,
    retry: () => states.filter(({ status }) => status === 'failed').forEach((failedState) => failedState.retry()),
  };
}
