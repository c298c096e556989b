import { vi } from 'vitest';
import { registerServices } from '@/services/services';
import { reloadScopedStores } from '@/session/scopedStore';
import { useSessionStore } from '@/session/sessionStore';
import { openUserStorage } from '@/session/userStorage';
import { reportServerReachability, startConnectivityMonitor } from '@/sync/connectivity';
import { startQueueReplay } from '@/sync/editQueue';
import { createMemoryServices } from './memoryServices';

let stopTasks = [];

/** Runs the real storage, connectivity and queue modules on in-memory services. Requires fake timers. */
export async function startQueueSession(storedEntries: Record<string, string> = {}) {
  const services = createMemoryServices();
  const { database } = services.backend;
  for (const [key, value] of Object.entries(storedEntries)) services.storage.entries.set(key, value);
  registerServices(services);
  useSessionStore.setState({ session: { access: { companyId: 'acme' } } });

  /** Drops all in-memory state, as a killed app does, and loads it again from storage. */
  async function restartApp() {
    for (const stopTask of stopTasks) stopTask();
    vi.clearAllTimers();
    await openUserStorage('uid');
    reloadScopedStores();
    stopTasks = [startConnectivityMonitor(), startQueueReplay()];
  }

  async function setReachable(isReachable: boolean) {
    database.isReachable = isReachable;
    reportServerReachability(isReachable);
    await vi.advanceTimersByTimeAsync(0);
  }

  await restartApp();
  return { ...services, database, restartApp, setReachable };
}
