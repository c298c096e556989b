import { FieldPath, Timestamp, type DocumentData, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { buildQuery } from '../core/firestore';
import { defineRoute, type Route } from '../core/route';
import { toJsonValue } from './jsonValue';
import { queryChanges } from './queries';

/** `<seconds>_<nanoseconds>_<id>`. One batch gives many documents the same time, so the id breaks the tie. */
const CURSOR_PATTERN = /^(\d{1,11})_(\d{1,9})_([A-Za-z0-9][\w.:@-]{0,199})$/;

const feedQuerySchema = z.object({
  after: z
    .string()
    .refine((cursor) => cursor === '' || CURSOR_PATTERN.test(cursor), 'must be the cursor of an earlier reply')
    .default(''),
});

function encodeCursor(snapshot: QueryDocumentSnapshot): string {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('updatedAt');
  return `${seconds}_${nanoseconds}_${snapshot.id}`;
}

function toFeedItem(id: string, values: DocumentData, fields: readonly string[]): unknown {
  const deleted = values.deleted === true;
  const entries = [...(deleted ? [] : fields), 'updatedAt'].map((field) => [field, values[field]]);
  return toJsonValue({ ...Object.fromEntries(entries), id, deleted });
}

/**
 * Declares `GET /v1/<collection>?after=`, which lists documents in the order of their `updatedAt`, a server timestamp.
 * An item holds `id`, `updatedAt`, `deleted` and, unless it is a tombstone, `fields` from the result of `readValues`.
 */
export function defineChangeFeed(
  collection: string,
  fields: readonly string[],
  readValues = (snapshot: QueryDocumentSnapshot) => snapshot.data(),
): Route {
  return defineRoute({
    method: 'GET',
    path: `/v1/${collection}`,
    query: feedQuerySchema,
    async handle({ companyId, query: { after } }) {
      const changes = queryChanges({ collection });
      const firstPage = buildQuery(companyId, changes).orderBy(FieldPath.documentId()).limit(changes.pageSize);
      const [, seconds, nanoseconds, id] = CURSOR_PATTERN.exec(after) ?? [];
      const page = id ? firstPage.startAfter(new Timestamp(Number(seconds), Number(nanoseconds)), id) : firstPage;
      const { docs } = await page.get();
      const lastSnapshot = docs.at(-1);
      return {
        items: docs.map((snapshot) => toFeedItem(snapshot.id, readValues(snapshot), fields)),
        cursor: lastSnapshot ? encodeCursor(lastSnapshot) : after,
        hasMore: docs.length === changes.pageSize,
      };
    },
  });
}
