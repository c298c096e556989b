/** A time in a write or a query filter. It is plain JSON, so it survives the offline queue and cache keys. */
export interface TimeValue {
  $time: number | 'server';
}

/** Resolves to the server's commit time. Valid in writes only. */
export const SERVER_TIME: TimeValue = { $time: 'server' };

export function toTimeValue(epochMs: number): TimeValue {
  return { $time: epochMs };
}

export function isTimeValue(value: unknown): value is TimeValue {
  return typeof value === 'object' && value !== null && '$time' in value;
}
