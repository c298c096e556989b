/** An in-memory store that enforces expo-secure-store's key pattern and value size. */
export function createStrictSecureStore() {
  const entries = new Map<string, string>();
  let remainingWriteCount = Infinity;
  return {
    entries,
    failAfterWrites(writeCount: number) {
      remainingWriteCount = writeCount;
    },
    getItem: async (key: string) => entries.get(key) ?? null,
    async setItem(key: string, value: string) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key ${key}`);
      if (Buffer.byteLength(value) > 2048) throw new Error('Value is larger than 2048 bytes');
      if (remainingWriteCount === 0) throw new Error('Write failed');
      remainingWriteCount -= 1;
      entries.set(key, value);
    },
    async removeItem(key: string) {
      entries.delete(key);
    },
  };
}
