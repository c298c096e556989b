import { randomBytes } from 'node:crypto';
import { AppError } from '@/domain/errors';

function createMemoryStorage() {
  const entries = new Map<string, string>();
  const storage = {
    entries,
    capacity: Infinity,
    readEntries: async (keyPrefix: string) => [...entries].filter(([key]) => key.startsWith(keyPrefix)),
    async writeEntry(key: string, value: string) {
      const totalLength = [...new Map(entries).set(key, value).values()].join('').length;
      if (totalLength > storage.capacity) throw new Error('Storage is full');
      entries.set(key, value);
    },
    removeEntries: async (keys: string[]) => keys.forEach((key) => entries.delete(key)),
  };
  return storage;
}

/** A database that supports only transactions, with switchable faults. `commits` lists every write that it applied. */
function createMemoryDatabase() {
  const database = {
    documents: new Map<string, object>(),
    commits: [],
    deniedPaths: new Set<string>(),
    isReachable: true,
    /** How many of the next commits are applied without their acknowledgement reaching the client. */
    lostAcknowledgementCount: 0,
    reconnect: async () => undefined,

    async runTransaction(run) {
      if (!database.isReachable) throw new AppError('unavailable', 'The server is unreachable');
      const writes = [];
      const queueWrite = (path: string, fields: object) => writes.push({ path, fields });
      const result = await run({
        getDocument: async (path: string) =>
          database.documents.has(path) ? { fields: database.documents.get(path) } : null,
        setDocument: queueWrite,
        updateDocument: queueWrite,
      });
      for (const { path, fields } of writes) {
        if (database.deniedPaths.has(path)) throw new AppError('forbidden', 'The rules refused the write');
        database.documents.set(path, { ...database.documents.get(path), ...fields });
        database.commits.push({ path, fields });
      }
      if (database.lostAcknowledgementCount > 0) {
        database.lostAcknowledgementCount -= 1;
        throw new AppError('unavailable', 'The acknowledgement was lost');
      }
      return result;
    },
  };
  return database;
}

export function createMemoryServices() {
  const reportedErrors = [];
  return {
    backend: { database: createMemoryDatabase() },
    storage: createMemoryStorage(),
    getRandomBytes: randomBytes,
    watchNetwork: () => () => undefined,
    reportedErrors,
    reportError: (error: unknown) => reportedErrors.push(error),
  };
}
