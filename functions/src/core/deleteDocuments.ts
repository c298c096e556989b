import { chunk } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { BoundQuery } from '@/domain/query';
import { buildCollectionGroupQuery, firestore } from './firestore';

const MAX_BATCH_SIZE = 500;

export async function deleteDocuments(refs: DocumentReference[]): Promise<void> {
  for (const batchRefs of chunk(refs, MAX_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const ref of batchRefs) batch.delete(ref);
    await batch.commit();
  }
}

/** Deletes the first page of a query declared with `isCollectionGroup`, malformed documents included. */
export async function deleteCollectionGroupPage(query: BoundQuery<unknown>): Promise<void> {
  const { docs } = await buildCollectionGroupQuery(query).limit(query.pageSize).get();
  await deleteDocuments(docs.map(({ ref }) => ref));
}
