import type { Timestamp } from 'firebase-admin/firestore';
import type { BoundQuery } from '@/domain/query';
import { buildQuery, firestore, getDocumentRef } from './firestore';

/**
 * Counts each query in one consistent snapshot and stores the results, by key, in the document at `path`.
 * Triggers run out of order, so a result never replaces one from a later snapshot.
 */
export async function saveCounts(
  companyId: string,
  path: string,
  queries: Record<string, BoundQuery<unknown>>,
): Promise<void> {
  const results = await firestore.runTransaction(
    (transaction) =>
      Promise.all(
        Object.entries(queries).map(async ([key, query]) => {
          const snapshot = await transaction.get(buildQuery(companyId, query).count());
          return { key, count: snapshot.data().count, readTime: snapshot.readTime };
        }),
      ),
    { readOnly: true },
  );
  const countedAt = results[0]?.readTime;
  if (!countedAt) return;

  const ref = getDocumentRef(companyId, path);
  await firestore.runTransaction(async (transaction) => {
    const storedAt: Timestamp | undefined = (await transaction.get(ref)).get('countedAt');
    if (storedAt && storedAt > countedAt) return;
    transaction.set(ref, { ...Object.fromEntries(results.map(({ key, count }) => [key, count])), countedAt });
  });
}
