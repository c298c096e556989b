let serverOffsetMs = 0;

/** Returns the server's current time in epoch milliseconds. Use it instead of `Date.now()`: a phone's clock may be wrong. */
export function getNow(): number {
  return Date.now() + serverOffsetMs;
}

/** Calibrates the clock from a `serverTime` that was read between the local times `sentAt` and `receivedAt`. */
export function calibrateClock(serverTime: number, sentAt: number, receivedAt: number): void {
  const isLocalClockPlausible = serverTime >= sentAt && serverTime <= receivedAt;
  serverOffsetMs = isLocalClockPlausible ? 0 : serverTime - receivedAt;
}
