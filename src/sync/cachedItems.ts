import { uniqBy } from 'es-toolkit';
import type { z } from 'zod';
import type { BoundQuery, Entity } from '@/domain/query';
import { listMirrorKeys, readMirror, readMirrorItem } from './mirror';

// Every key starts with `<collection path>?`, so a collection's cached items can be found across queries.

export function getListKey({ path, filters, orderBy, pageSize }: BoundQuery<unknown>): string {
  return `${path}?${JSON.stringify([filters, orderBy, pageSize])}`;
}

export function getDocumentKey(collectionPath: string, id: string): string {
  return `${collectionPath}?${JSON.stringify({ id })}`;
}

/** Returns every mirrored item of a collection, from any query. Use it to search while offline. */
export function readCachedItems<Item extends Entity>(collectionPath: string, schema: z.ZodType<Item>): Item[] {
  const items = listMirrorKeys(`${collectionPath}?`).flatMap((key) => readMirror(key, schema) ?? []);
  return uniqBy(items, (item) => item.id);
}

/** Finds a document in its own mirror entry or in a mirrored list, so that a detail screen opens without a round trip. */
export function findCachedItem<Item extends Entity>(
  collectionPath: string,
  id: string,
  schema: z.ZodType<Item>,
): Item | null {
  for (const key of listMirrorKeys(`${collectionPath}?`)) {
    const item = readMirrorItem(key, id, schema);
    if (item) return item;
  }
  return null;
}
