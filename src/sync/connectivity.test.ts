import { noop } from 'es-toolkit';
import { beforeEach, expect, test, vi } from 'vitest';
import { HEARTBEAT_INTERVAL_MS } from '@/domain/directory/presence';
import { REQUEST_TIMEOUT_MS } from '@/lib/timeout';
import { registerServices } from '@/services/services';
import { startHeartbeat } from '@/session/heartbeat';
import { useSessionStore } from '@/session/sessionStore';
import { setDocument } from './companyDatabase';
import { isOffline, reportServerReachability, startConnectivityMonitor } from './connectivity';

vi.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove: noop }) } }));
vi.useFakeTimers();

let reportNetwork;

/** Connects, then leaves every further write without a reply. */
beforeEach(async () => {
  const database = { reconnect: async () => {}, setDocument: async () => {} };
  registerServices({
    backend: { database },
    watchNetwork(listener) {
      reportNetwork = listener;
      return noop;
    },
  });
  useSessionStore.setState({ session: { access: { companyId: 'acme' }, user: { id: 'deniz', isOnline: true } } });
  const cleanups = [startConnectivityMonitor(), startHeartbeat()];
  reportServerReachability(true);
  await vi.advanceTimersByTimeAsync(0);
  database.setDocument = () => new Promise(noop);
  return () => {
    cleanups.forEach((cleanUp) => cleanUp());
    vi.clearAllTimers();
  };
});

test('a stalled connection is detected by the next heartbeat', async () => {
  await vi.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS);
  expect(isOffline()).toBe(true);
});

test('a change of network tests the connection without waiting for the heartbeat', async () => {
  reportNetwork(true);
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(isOffline()).toBe(true);
});

test('the timeout of a request from before a reconnection leaves the app online', async () => {
  setDocument('records/a', {}).catch(noop);
  reportNetwork(false);
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  reportServerReachability(true);

  await vi.advanceTimersByTimeAsync(1);

  expect(isOffline()).toBe(false);
});
