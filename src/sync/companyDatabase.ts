import type { z } from 'zod';
import { getErrorCode } from '@/domain/errors';
import { hasEmptyListFilter, type BoundQuery } from '@/domain/query';
import { applyTimeout } from '@/lib/timeout';
import type { DatabaseTransaction, DocumentFields } from '@/services/backend';
import { getServices } from '@/services/services';
import { getSession } from '@/session/sessionStore';
import { isOffline, reportStalledConnection, useConnectivityStore } from './connectivity';
import { parseDocument } from './parseDocument';

// One-time reads and writes. Paths are relative to the linked company, and every operation has a timeout.

export function toAbsolutePath(path: string): string {
  const companyPath = `companies/${getSession().access.companyId}`;
  return path ? `${companyPath}/${path}` : companyPath;
}

/** Listeners take half a minute to notice a dead connection, so a failed request reports it. */
function monitorRequest<Result>(request: Promise<Result>): Promise<Result> {
  const initialConnectivity = useConnectivityStore.getState();
  return applyTimeout(request).catch((error: unknown) => {
    // A request from before a reconnection says nothing about the current connection.
    const isSameConnection = useConnectivityStore.getState() === initialConnectivity;
    if (getErrorCode(error) === 'unavailable' && isSameConnection && !isOffline()) reportStalledConnection();
    throw error;
  });
}

export async function fetchDocument<Item>(path: string, schema: z.ZodType<Item>): Promise<Item | null> {
  return parseDocument(
    await monitorRequest(getServices().backend.database.fetchDocument(toAbsolutePath(path))),
    schema,
  );
}

/** Reads the first page of `query` from the server. */
export async function fetchList<Item>(query: BoundQuery<Item>): Promise<Item[]> {
  if (hasEmptyListFilter(query)) return [];
  const request = getServices().backend.database.fetchQuery(
    { ...query, path: toAbsolutePath(query.path) },
    { limit: query.pageSize },
  );
  return (await monitorRequest(request)).flatMap((document) => parseDocument(document, query.schema) ?? []);
}

/** Listeners see the write at once. After a timeout the SDK still sends it on reconnect, so it must be idempotent. */
export function setDocument(path: string, fields: DocumentFields): Promise<void> {
  return monitorRequest(getServices().backend.database.setDocument(toAbsolutePath(path), fields));
}

/** Has the same delivery as `setDocument`. */
export function updateDocument(path: string, fields: DocumentFields): Promise<void> {
  return monitorRequest(getServices().backend.database.updateDocument(toAbsolutePath(path), fields));
}

/** Unlike `setDocument`, it fails when the server is unreachable and is never sent later. */
export function commitDocument(path: string, fields: DocumentFields): Promise<void> {
  return monitorRequest(getServices().backend.database.commitDocument(toAbsolutePath(path), fields));
}

/** Has the same delivery as `commitDocument`. */
export function runTransaction<Result>(
  run: (transaction: DatabaseTransaction) => Promise<Result>,
  maxAttempts = 5,
): Promise<Result> {
  const companyPath = toAbsolutePath('');
  const request = getServices().backend.database.runTransaction(
    (transaction) =>
      run({
        getDocument: (path) => transaction.getDocument(`${companyPath}/${path}`),
        setDocument: (path, fields) => transaction.setDocument(`${companyPath}/${path}`, fields),
        updateDocument: (path, fields) => transaction.updateDocument(`${companyPath}/${path}`, fields),
        deleteDocument: (path) => transaction.deleteDocument(`${companyPath}/${path}`),
      }),
    maxAttempts,
  );
  return monitorRequest(request);
}
