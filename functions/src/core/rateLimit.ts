/** Returns a fixed-window limiter: it reports whether `key` may make another request at time `now`. */
export function createRateLimiter(maxRequestCount: number, windowMs: number): (key: string, now: number) => boolean {
  const requestCounts = new Map<string, number>();
  let windowStart = 0;

  return function tryAcquire(key, now) {
    if (now - windowStart >= windowMs) {
      requestCounts.clear();
      windowStart = now;
    }
    const requestCount = (requestCounts.get(key) ?? 0) + 1;
    requestCounts.set(key, requestCount);
    return requestCount <= maxRequestCount;
  };
}
