import type { CallableName } from '@/domain/action';
import type { BoundQuery } from '@/domain/query';

export type Unsubscribe = () => void;

/** The fields of a document. Writes express times as `TimeValue`s. */
export type DocumentFields = Record<string, unknown>;

/** A document keeps its object identity between the snapshots of one listener until it changes. */
export interface StoredDocument {
  id: string;
  fields: DocumentFields;
  /** An opaque position in the query that returned the document. */
  cursor: unknown;
}

/** A slice of a query's results. */
export interface QueryRange {
  startAfter?: unknown;
  endAt?: unknown;
  limit?: number;
}

export interface SnapshotListener<Value> {
  /** `isFromCache` is true while the server has not confirmed that `value` is current. */
  onSnapshot(value: Value, isFromCache: boolean): void;
  onError(error: unknown): void;
}

export interface DatabaseTransaction {
  getDocument(path: string): Promise<StoredDocument | null>;
  setDocument(path: string, fields: DocumentFields): void;
  updateDocument(path: string, fields: DocumentFields): void;
  deleteDocument(path: string): void;
}

/** Writes that fail when the server is unreachable, and are never sent later. */
export interface DatabaseCommits {
  commitDocument(path: string, fields: DocumentFields): Promise<void>;
  runTransaction<Result>(
    run: (transaction: DatabaseTransaction) => Promise<Result>,
    maxAttempts: number,
  ): Promise<Result>;
}

/** Paths are absolute. Failures are `AppError`s. */
export interface Database extends DatabaseCommits {
  watchDocument(path: string, listener: SnapshotListener<StoredDocument | null>): Unsubscribe;
  watchQuery(query: BoundQuery<unknown>, range: QueryRange, listener: SnapshotListener<StoredDocument[]>): Unsubscribe;
  fetchDocument(path: string): Promise<StoredDocument | null>;
  fetchQuery(query: BoundQuery<unknown>, range: QueryRange): Promise<StoredDocument[]>;
  setDocument(path: string, fields: DocumentFields): Promise<void>;
  updateDocument(path: string, fields: DocumentFields): Promise<void>;
  /** Drops the connection and opens a new one without waiting for the SDK's backoff. */
  reconnect(): Promise<void>;
}

export interface Backend {
  database: Database;
  callFunction(name: CallableName, body: unknown, timeoutMs: number): Promise<unknown>;
  signIn(customToken: string): Promise<void>;
  isSignedIn(): boolean;
  /** Signs out and discards the SDK's cached documents and unsent writes. */
  signOut(): Promise<void>;
}
