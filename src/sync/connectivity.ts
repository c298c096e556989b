import { create } from 'zustand';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { getServices } from '@/services/services';

/** How long a connection may be missing before the app calls itself offline. It hides brief reconnections. */
const STARTUP_GRACE_MS = 4_000;
const INTERRUPTION_GRACE_MS = 1_000;
/** Doubles up to the maximum, so that a slow link eventually has time to finish its handshake. */
const FIRST_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 15_000;

type ConnectionPhase = 'connecting' | 'online' | 'offline';

export const useConnectivityStore = create<{ phase: ConnectionPhase }>(() => ({ phase: 'connecting' }));

const probeListeners = new Set<() => void>();
let graceTimer: ReturnType<typeof setTimeout> | undefined;
let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

/** True when the server cannot be reached, even if the device has a network. */
export function useIsOffline(): boolean {
  return useConnectivityStore(({ phase }) => phase === 'offline');
}

export function isOffline(): boolean {
  return useConnectivityStore.getState().phase === 'offline';
}

/** True once the server has answered. Unlike `!isOffline()`, it is false while the app is still connecting. */
export function isServerReachable(): boolean {
  return useConnectivityStore.getState().phase === 'online';
}

/** Calls `onReconnect` each time the server becomes reachable, the first time included. */
export function watchReconnect(onReconnect: () => void): Unsubscribe {
  return useConnectivityStore.subscribe((state, previousState) => {
    if (state.phase === 'online' && previousState.phase !== 'online') onReconnect();
  });
}

/** Tests the connection now rather than at the next heartbeat. Call it on any sign that the network has changed. */
export function requestConnectionProbe(): void {
  for (const listener of probeListeners) listener();
}

export function watchProbeRequests(onRequest: () => void): Unsubscribe {
  probeListeners.add(onRequest);
  return () => probeListeners.delete(onRequest);
}

function scheduleReconnect(delayMs: number): void {
  clearTimeout(reconnectTimer);
  reconnectTimer = setTimeout(() => {
    getServices().backend.database.reconnect().catch(reportUnexpectedError);
    scheduleReconnect(Math.min(Math.max(delayMs * 2, FIRST_RECONNECT_DELAY_MS), MAX_RECONNECT_DELAY_MS));
  }, delayMs);
}

function enterPhase(phase: ConnectionPhase): void {
  clearTimeout(graceTimer);
  clearTimeout(reconnectTimer);
  if (phase === 'offline') scheduleReconnect(FIRST_RECONNECT_DELAY_MS);
  useConnectivityStore.setState({ phase });
}

function awaitConnection(graceMs: number): void {
  enterPhase('connecting');
  graceTimer = setTimeout(() => enterPhase('offline'), graceMs);
}

export function reportServerReachability(isReachable: boolean): void {
  if (isReachable) enterPhase('online');
  else if (!isOffline()) awaitConnection(INTERRUPTION_GRACE_MS);
}

/** Reports a connection that looks open but carries no replies, which the SDK does not detect. */
export function reportStalledConnection(): void {
  enterPhase('offline');
  scheduleReconnect(0);
}

export function startConnectivityMonitor(): Unsubscribe {
  awaitConnection(STARTUP_GRACE_MS);
  const stopWatchingNetwork = getServices().watchNetwork((isConnected) => {
    if (!isConnected) reportStalledConnection();
    else if (isOffline()) scheduleReconnect(0);
    else requestConnectionProbe();
  });
  return () => {
    stopWatchingNetwork();
    enterPhase('connecting');
  };
}
