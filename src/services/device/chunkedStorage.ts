import { chunk, range } from 'es-toolkit';
import type { SecretStorage } from '../storage';
import { createOperationQueue } from './operationQueue';

/** 500 code points are at most 2,000 bytes, under SecureStore's limit of 2,048 a value. */
const CHUNK_CODE_POINTS = 500;

/** SecureStore keys match `[\w.-]+`, and Firebase Auth's keys contain `:` and brackets. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

/**
 * Adapts a store with restricted keys and small values. A write fills the inactive one of two slots and then
 * switches the header to it, so an interrupted write leaves the previous value intact.
 */
export function createChunkedStorage(store: SecretStorage): SecretStorage {
  const enqueueOperation = createOperationQueue();

  async function readHeader(key: string) {
    const header = await store.getItem(encodeKey(key));
    if (header === null) return null;
    const [slot, chunkCount] = header.split(':');
    return { slot, chunkKeys: range(Number(chunkCount)).map((index) => `${encodeKey(key)}.${slot}.${index}`) };
  }

  async function removeChunks(chunkKeys: string[] = []): Promise<void> {
    await Promise.all(chunkKeys.map((chunkKey) => store.removeItem(chunkKey)));
  }

  return {
    getItem: (key) =>
      enqueueOperation(async () => {
        const header = await readHeader(key);
        if (!header) return null;
        const chunks = await Promise.all(header.chunkKeys.map((chunkKey) => store.getItem(chunkKey)));
        return chunks.includes(null) ? null : chunks.join('');
      }),

    setItem: (key, value) =>
      enqueueOperation(async () => {
        const previousHeader = await readHeader(key);
        const slot = previousHeader?.slot === 'a' ? 'b' : 'a';
        const chunks = chunk(Array.from(value), CHUNK_CODE_POINTS);
        for (const [index, codePoints] of chunks.entries()) {
          await store.setItem(`${encodeKey(key)}.${slot}.${index}`, codePoints.join(''));
        }
        await store.setItem(encodeKey(key), `${slot}:${chunks.length}`);
        await removeChunks(previousHeader?.chunkKeys);
      }),

    removeItem: (key) =>
      enqueueOperation(async () => {
        const header = await readHeader(key);
        await store.removeItem(encodeKey(key));
        await removeChunks(header?.chunkKeys);
      }),
  };
}
