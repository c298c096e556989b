import { create } from 'zustand';

/** `offsetMs` is the server's time minus the device's. */
export const useClockStore = create(() => ({ offsetMs: 0 }));

/** Returns the server's current time in epoch milliseconds. Use it instead of `Date.now()`: a phone's clock may be wrong. */
export function getNow(): number {
  return Date.now() + useClockStore.getState().offsetMs;
}

/** Changes only when a calibration is large enough to change a displayed time. */
export function selectOffsetMinutes({ offsetMs }: { offsetMs: number }): number {
  return Math.floor(offsetMs / 60_000 + 0.5);
}

/** Calibrates the clock from a `serverTime` that was read between the local times `sentAt` and `receivedAt`. */
export function calibrateClock(serverTime: number, sentAt: number, receivedAt: number): void {
  const isLocalClockPlausible = serverTime >= sentAt && serverTime <= receivedAt;
  useClockStore.setState({ offsetMs: isLocalClockPlausible ? 0 : serverTime - receivedAt });
}
