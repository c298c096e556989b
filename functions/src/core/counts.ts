import type { Timestamp } from 'firebase-admin/firestore';
import { COUNT_LIMIT } from '@/domain/counts';
import type { BoundQuery } from '@/domain/query';
import { buildQuery, firestore, getDocumentRef } from './firestore';

/** Counts the results of `query` up to `COUNT_LIMIT`, which costs one read. */
export function buildCountQuery(companyId: string, query: BoundQuery<unknown>) {
  return buildQuery(companyId, query).limit(COUNT_LIMIT).count();
}

/** Stores `fields`, which were read at `countedAt`. Triggers run out of order, so they never replace later ones. */
export async function saveSummary(
  companyId: string,
  path: string,
  fields: object,
  countedAt: Timestamp,
): Promise<void> {
  const ref = getDocumentRef(companyId, path);
  await firestore.runTransaction(async (transaction) => {
    const storedAt: Timestamp | undefined = (await transaction.get(ref)).get('countedAt');
    if (!storedAt || storedAt <= countedAt) transaction.set(ref, { ...fields, countedAt });
  });
}

/** Counts each query in one consistent snapshot and stores the results, by key, in the document at `path`. */
export async function saveCounts(
  companyId: string,
  path: string,
  queries: Record<string, BoundQuery<unknown>>,
): Promise<void> {
  const results = await firestore.runTransaction(
    (transaction) =>
      Promise.all(
        Object.entries(queries).map(async ([key, query]) => {
          const snapshot = await transaction.get(buildCountQuery(companyId, query));
          return { key, count: snapshot.data().count, readTime: snapshot.readTime };
        }),
      ),
    { readOnly: true },
  );
  const countedAt = results[0]?.readTime;
  const counts = Object.fromEntries(results.map(({ key, count }) => [key, count]));
  if (countedAt) await saveSummary(companyId, path, counts, countedAt);
}
