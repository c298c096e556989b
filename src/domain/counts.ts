/** The server stops counting here, because Firestore bills one read for each 1,000 documents counted. */
export const COUNT_LIMIT = 1000;

/** Formats a server count, or a sum of them. From `COUNT_LIMIT` on it is only a lower bound: `999+`. */
export function formatCount(count: number): string {
  return count < COUNT_LIMIT ? String(count) : `${COUNT_LIMIT - 1}+`;
}
