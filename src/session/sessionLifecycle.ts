import { endSessionAction, refreshTokenAction, type LinkResult } from '@/domain/linking/actions';
import { translate } from '@/i18n/i18n';
import { parseStoredJson } from '@/lib/json';
import { applyTimeout } from '@/lib/timeout';
import { showToast } from '@/lib/toast';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { getServices } from '@/services/services';
import { callAction } from '@/sync/callAction';
import { startConnectivityMonitor } from '@/sync/connectivity';
import { startQueueReplay } from '@/sync/editQueue';
import { resetLiveData, stopLiveData } from '@/sync/liveFeeds';
import { clearMirror } from '@/sync/mirror';
import { startClockSync } from './clockSync';
import { startHeartbeat } from './heartbeat';
import { readSavedProfile, startProfileSync } from './profile';
import { reloadScopedStores } from './scopedStore';
import { getSession, sessionSchema, updateSession, useSessionStore, type Session } from './sessionStore';
import { removeCorruptEntries } from './storageRecovery';
import { startSettingsReplay } from './userSettings';
import { openUserStorage, wipeUserStorage } from './userStorage';
import { watchAccess } from './watchAccess';

const SESSION_KEY = 'ahize-session-v1';

/** Background work that runs while a phone is linked. Its cleanup must remove what the task left on the device. */
export type SessionTask = () => Unsubscribe;

let subjectTasks: readonly SessionTask[] = [];
let taskCleanups: Unsubscribe[] = [];

function saveSession(session: Session): Promise<void> {
  return getServices().secretStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

/** A token refresh keeps the old claims, so a changed role or department needs a new custom token. */
async function renewClaims(): Promise<void> {
  const { backend } = getServices();
  const { token, access } = await callAction(refreshTokenAction, {});
  await backend.signIn(token);
  if (useSessionStore.getState().phase !== 'linked') return;
  // An open Firestore stream keeps the token that it was opened with.
  await backend.database.reconnect();
  updateSession({ access });
  resetLiveData();
  await saveSession(getSession());
}

async function openSession(session: Session, { isNewLink }: { isNewLink: boolean }): Promise<void> {
  const { isReadable } = await openUserStorage(session.uid);
  const isStorageCorrupt = !isReadable || removeCorruptEntries() > 0;
  // An earlier session of this user may have had other departments.
  if (isNewLink) clearMirror().catch(reportUnexpectedError);
  useSessionStore.setState({ session: isNewLink ? session : { ...session, ...readSavedProfile() } });
  reloadScopedStores();
  useSessionStore.setState({ phase: 'linked', wasRevoked: false });
  const tasks = [
    startClockSync,
    startConnectivityMonitor,
    () => watchAccess({ onChanged: renewClaims, onRefused: closeRefusedSession }),
    startProfileSync,
    startHeartbeat,
    startQueueReplay,
    startSettingsReplay,
    ...subjectTasks,
  ];
  taskCleanups = tasks.map((startTask) => startTask());
  if (isStorageCorrupt) showToast(translate('common.device.storageCorrupt'), 'negative');
}

async function wipeDeviceData(keptUid: string | undefined): Promise<void> {
  const { hasKeptEntries } = await wipeUserStorage(keptUid);
  // A kept outbox refers to picked files.
  if (!hasKeptEntries) await getServices().files.clearCache();
}

/** Stops all work and wipes everything that the session stored on this device, except the storage of `keptUid`. */
async function closeSession({ wasRevoked, keptUid }: { wasRevoked: boolean; keptUid?: string }): Promise<void> {
  const { backend, secretStorage } = getServices();
  for (const cleanUp of taskCleanups.splice(0).reverse()) cleanUp();
  useSessionStore.setState({ phase: 'unlinked', wasRevoked });
  stopLiveData();
  const wipe = wipeDeviceData(keptUid).catch(reportUnexpectedError);
  reloadScopedStores();
  await Promise.all([wipe, secretStorage.removeItem(SESSION_KEY), backend.signOut()]);
}

/** A phone that has lost its stored credentials is refused too. It keeps its unsent work for the next link. */
async function closeRefusedSession(): Promise<void> {
  if (getServices().backend.isSignedIn()) await closeSession({ wasRevoked: true });
  else await Promise.all([clearMirror(), closeSession({ wasRevoked: false, keptUid: getSession().uid })]);
}

/** Opens the stored session, if any, without waiting for the network. */
export async function restoreSession(tasks: readonly SessionTask[]): Promise<void> {
  subjectTasks = tasks;
  const session = parseStoredJson(await getServices().secretStorage.getItem(SESSION_KEY), sessionSchema);
  if (session) await openSession(session, { isNewLink: false });
  else useSessionStore.setState({ phase: 'unlinked' });
}

/** Starts the session for a redeemed link code, replacing any current one. */
export async function startSession({ token, ...session }: LinkResult): Promise<void> {
  // A user who links again because the stored session was unreadable gets their unsent work back.
  await closeSession({ wasRevoked: false, keptUid: session.uid });
  await applyTimeout(getServices().backend.signIn(token));
  await saveSession(session);
  await openSession(session, { isNewLink: true });
}

/** Ends this phone's access on the server, then wipes it. Rejects, and changes nothing, when the server is unreachable. */
export async function endSession(mode: 'unlink' | 'sign_out'): Promise<void> {
  await callAction(endSessionAction, { mode });
  await closeSession({ wasRevoked: false });
}
