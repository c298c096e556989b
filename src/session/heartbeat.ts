import { HEARTBEAT_INTERVAL_MS } from '@/domain/directory/presence';
import { getServerTimeAction } from '@/domain/linking/actions';
import { SERVER_TIME } from '@/domain/timeValue';
import { calibrateClock } from '@/lib/clock';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { callAction } from '@/sync/callAction';
import { setDocument } from '@/sync/companyDatabase';
import { isServerReachable, watchReconnect } from '@/sync/connectivity';
import { updateOwnUser } from './profile';
import { getSession } from './sessionStore';

let isSuspended = false;

async function sendHeartbeat(): Promise<void> {
  if (isSuspended || !isServerReachable()) return;
  try {
    await setDocument(`heartbeats/${getSession().user.id}`, { at: SERVER_TIME });
    if (!isSuspended && !getSession().user.isOnline) await updateOwnUser({ isOnline: true });
  } catch (error) {
    reportUnexpectedError(error);
  }
}

async function synchronizeClock(): Promise<void> {
  const sentAt = Date.now();
  calibrateClock(await callAction(getServerTimeAction, {}), sentAt, Date.now());
}

export function startHeartbeat(): Unsubscribe {
  isSuspended = false;
  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  const stopWatching = watchReconnect(() => {
    void sendHeartbeat();
    synchronizeClock().catch(reportUnexpectedError);
  });
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** Marks the user offline before the OS suspends the app, and online again when it resumes. */
export async function setPresenceSuspended(shouldSuspend: boolean): Promise<void> {
  isSuspended = shouldSuspend;
  await (shouldSuspend ? updateOwnUser({ isOnline: false }) : sendHeartbeat());
}
