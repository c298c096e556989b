import { createHash } from 'node:crypto';

/** Returns the SHA-256 digest of a high-entropy secret, in hex. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** Derives a stable document id from `parts`, so that a repeated event writes the same document. */
export function deriveId(...parts: string[]): string {
  return hashSecret(JSON.stringify(parts)).slice(0, 32);
}
