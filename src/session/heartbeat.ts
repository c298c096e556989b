import { throttle } from 'es-toolkit';
import { HEARTBEAT_INTERVAL_MS } from '@/domain/directory/presence';
import { SERVER_TIME } from '@/domain/timeValue';
import { watchForeground } from '@/lib/watchForeground';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { setDocument } from '@/sync/companyDatabase';
import { isServerReachable, watchProbeRequests, watchReconnect } from '@/sync/connectivity';
import { updateOwnUser } from './profile';
import { getSession } from './sessionStore';

const PROBE_THROTTLE_MS = 10_000;

let isSuspended = false;

/** Doubles as the connection's probe: a write that times out reports a stalled connection. */
async function sendHeartbeat(): Promise<void> {
  if (isSuspended || !isServerReachable()) return;
  try {
    await setDocument(`heartbeats/${getSession().user.id}`, { at: SERVER_TIME });
    if (!isSuspended && !getSession().user.isOnline) await updateOwnUser({ isOnline: true });
  } catch (error) {
    reportUnexpectedError(error);
  }
}

export function startHeartbeat(): Unsubscribe {
  isSuspended = false;
  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  const sendProbe = throttle(() => void sendHeartbeat(), PROBE_THROTTLE_MS);
  const stopProbing = watchProbeRequests(sendProbe);
  const stopWatchingForeground = watchForeground(sendProbe);
  const stopWatching = watchReconnect(() => void sendHeartbeat());
  return () => {
    clearInterval(timer);
    sendProbe.cancel();
    stopProbing();
    stopWatchingForeground();
    stopWatching();
  };
}

/** Marks the user offline before the OS suspends the app, and online again when it resumes. */
export async function setPresenceSuspended(shouldSuspend: boolean): Promise<void> {
  isSuspended = shouldSuspend;
  await (shouldSuspend ? updateOwnUser({ isOnline: false }) : sendHeartbeat());
}
