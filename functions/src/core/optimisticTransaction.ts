import { GrpcStatus, type DocumentData, type DocumentReference, type DocumentSnapshot } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import type { z } from 'zod';
import { companySchema, type Company } from '@/domain/directory/company';
import { AppError } from '@/domain/errors';
import type { BoundQuery } from '@/domain/query';
import { buildQuery, firestore, getCompanyRef, parseSnapshot } from './firestore';

/**
 * Commits its writes together, and only if none of the written documents has changed since it was read.
 * An Admin SDK transaction locks everything that it reads, so simultaneous callers, who all read the same ring order,
 * would deadlock and then back off for seconds.
 */
export class OptimisticTransaction {
  private readonly snapshotsByPath = new Map<string, DocumentSnapshot>();
  private readonly resultsByQuery = new Map<string, DocumentSnapshot[]>();
  private readonly batch = firestore.batch();
  private hasWrites = false;
  private readonly queuedRefs: DocumentReference[] = [];
  private queuedFetch: Promise<void> | null = null;

  /** Fetches `refs`, after which reading them costs nothing. Calls that are made together share one request. */
  async prefetch(refs: readonly DocumentReference[]): Promise<void> {
    const unreadRefs = refs.filter((ref) => !this.snapshotsByPath.has(ref.path));
    if (unreadRefs.length === 0) return;
    this.queuedRefs.push(...unreadRefs);
    this.queuedFetch ??= Promise.resolve().then(() => this.fetchQueuedRefs());
    await this.queuedFetch;
  }

  private async fetchQueuedRefs(): Promise<void> {
    this.queuedFetch = null;
    const snapshots = await firestore.getAll(...this.queuedRefs.splice(0));
    for (const snapshot of snapshots) this.snapshotsByPath.set(snapshot.ref.path, snapshot);
  }

  async read<Item>(ref: DocumentReference, schema: z.ZodType<Item>): Promise<Item | null> {
    await this.prefetch([ref]);
    return parseSnapshot(this.snapshotsByPath.get(ref.path), schema);
  }

  async readCompany(companyId: string): Promise<Company> {
    const company = await this.read(getCompanyRef(companyId), companySchema);
    if (!company) throw new AppError('not_found', `Authorization: company ${companyId} does not exist`);
    return company;
  }

  /** Returns the first result of `query`. Repeating a query costs nothing. */
  async readFirst<Item>(companyId: string, query: BoundQuery<Item>): Promise<Item | null> {
    const key = JSON.stringify([companyId, query.path, query.filters, query.orderBy]);
    const results = this.resultsByQuery.get(key) ?? (await buildQuery(companyId, query).limit(1).get()).docs;
    this.resultsByQuery.set(key, results);
    const [snapshot] = results;
    if (snapshot) this.snapshotsByPath.set(snapshot.ref.path, snapshot);
    return parseSnapshot(snapshot, query.schema);
  }

  /** Updates `fields` of a document that existed when it was read, and otherwise creates it. */
  write(ref: DocumentReference, fields: DocumentData): void {
    const lastUpdateTime = this.snapshotsByPath.get(ref.path)?.updateTime;
    if (lastUpdateTime) this.batch.update(ref, fields, { lastUpdateTime });
    else this.batch.create(ref, fields);
    this.hasWrites = true;
  }

  /** Deletes a document that existed when it was read, and otherwise requires that it still does not exist. */
  ensureAbsent(ref: DocumentReference): void {
    const lastUpdateTime = this.snapshotsByPath.get(ref.path)?.updateTime;
    this.batch.delete(ref, lastUpdateTime ? { lastUpdateTime } : { exists: false });
    this.hasWrites = true;
  }

  async commit(): Promise<void> {
    if (this.hasWrites) await this.batch.commit();
  }
}

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** Runs `operate` and commits its writes, and starts again after each conflict. `firstAttempt` may hold prefetched reads. */
export function runOptimisticTransaction<Result>(
  operate: (transaction: OptimisticTransaction) => Promise<Result>,
  firstAttempt = new OptimisticTransaction(),
): Promise<Result> {
  return pRetry(
    async (attemptNumber) => {
      const transaction = attemptNumber === 1 ? firstAttempt : new OptimisticTransaction();
      const result = await operate(transaction);
      await transaction.commit();
      return result;
    },
    {
      retries: 50,
      minTimeout: 5,
      maxTimeout: 100,
      randomize: true,
      shouldRetry: ({ error }) => 'code' in error && CONFLICT_CODES.includes(error.code),
    },
  );
}
