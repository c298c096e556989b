import { isEqual, isUndefined, omitBy } from 'es-toolkit';
import { FieldValue, type DocumentData, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import type { BoundQuery } from '@/domain/query';
import { buildQuery, firestore, getDocumentRef } from '../core/firestore';
import { toJsonValue } from './jsonValue';

interface RecordChange {
  before: DocumentData | undefined;
  after: DocumentData;
}

/** A collection that both the panel and agents write. Every write by an agent must set `updatedAt` to the server time. */
export interface RecordStore {
  collection: string;
  /** A new record's values for the fields that its request leaves undefined. */
  defaults?: DocumentData;
  /** Returns the fields to store with `record`, which may be a tombstone, that are computed from it. */
  deriveFields?(record: DocumentData): DocumentData;
  /** Adds writes to the transaction that commits `changes`. */
  onWrite?(transaction: Transaction, companyId: string, changes: RecordChange[]): void;
  afterCommit?(companyId: string, changes: RecordChange[]): Promise<void>;
}

export interface RecordInput {
  id: string;
  /** An undefined field keeps its stored value. */
  fields: DocumentData;
  /** The version that the panel last saw. */
  updatedAt?: Date | null;
}

/** The times of a panel write. `updatedAt` differs from `panelUpdatedAt` once an agent has written. */
const PANEL_WRITE_TIMES = {
  updatedAt: FieldValue.serverTimestamp(),
  panelUpdatedAt: FieldValue.serverTimestamp(),
};

function isSameValue(first: unknown, second: unknown): boolean {
  return isEqual(toJsonValue(first), toJsonValue(second));
}

function isEditedByAgent(stored: DocumentData): boolean {
  return !isEqual(stored.updatedAt, stored.panelUpdatedAt);
}

/** Returns the record to store, or null when the stored one already matches `input`. */
function planSave(store: RecordStore, input: RecordInput, stored: DocumentData | undefined): DocumentData | null {
  const fields = { ...omitBy(input.fields, isUndefined), deleted: false };
  if (!stored) return { ...store.defaults, ...fields };
  if (Object.entries(fields).every(([field, value]) => isSameValue(value, stored[field]))) return null;
  if (isEditedByAgent(stored) && !isSameValue(input.updatedAt, stored.updatedAt)) {
    throw new AppError(
      'conflict',
      `updatedAt: an agent edited ${store.collection}/${input.id}; its current updatedAt is ${toJsonValue(stored.updatedAt)}`,
    );
  }
  return { ...stored, ...fields };
}

async function writeRecords(
  store: RecordStore,
  companyId: string,
  plans: readonly { id: string; planWrite(stored: DocumentData | undefined): DocumentData | null }[],
): Promise<void> {
  if (plans.length === 0) return;
  const refs = plans.map(({ id }) => getDocumentRef(companyId, `${store.collection}/${id}`));
  const committedChanges = await firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...refs);
    const changes = snapshots.flatMap((snapshot, index) => {
      const before = snapshot.data();
      const record = plans[index]?.planWrite(before);
      return record ? [{ ref: snapshot.ref, before, after: { ...record, ...store.deriveFields?.(record) } }] : [];
    });
    for (const { ref, after } of changes) transaction.set(ref, { ...after, ...PANEL_WRITE_TIMES });
    store.onWrite?.(transaction, companyId, changes);
    return changes;
  });
  await store.afterCommit?.(companyId, committedChanges);
}

/** Saves all of `inputs`, whose ids must differ, or none. Throws `conflict` rather than overwrite an unseen edit. */
export function saveRecords(store: RecordStore, companyId: string, inputs: readonly RecordInput[]): Promise<void> {
  return writeRecords(
    store,
    companyId,
    inputs.map((input) => ({ id: input.id, planWrite: (stored) => planSave(store, input, stored) })),
  );
}

/** Leaves a tombstone. An unknown or already deleted record is left as it is. */
export function deleteRecord(store: RecordStore, companyId: string, id: string): Promise<void> {
  return writeRecords(store, companyId, [
    { id, planWrite: (stored) => (stored && !stored.deleted ? { ...stored, deleted: true } : null) },
  ]);
}

/** Sets `ownerField` to null on every record of `query`, which must filter on that field. */
export async function releaseRecords(companyId: string, query: BoundQuery<unknown>, ownerField: string): Promise<void> {
  const releasedCount = await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(buildQuery(companyId, query).limit(query.pageSize));
    for (const snapshot of docs) {
      // The release is the panel's own change, so it neither causes a conflict nor hides an agent's earlier edit.
      const times = isEditedByAgent(snapshot.data()) ? { updatedAt: FieldValue.serverTimestamp() } : PANEL_WRITE_TIMES;
      transaction.update(snapshot.ref, { [ownerField]: null, ...times });
    }
    return docs.length;
  });
  if (releasedCount === query.pageSize) await releaseRecords(companyId, query, ownerField);
}
