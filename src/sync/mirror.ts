import { isPlainObject, sortBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { getNow } from '@/lib/clock';
import { parseStoredJson } from '@/lib/json';
import { reportUnexpectedError } from '@/services/errorReporting';
import { listUserEntries, readUserEntry, removeUserEntries, writeUserEntry } from '@/session/userStorage';

const ENTRY_PREFIX = 'mirror/';
/** Storage returns its entries in no particular order, so each key's save time is stored too. */
const SAVED_AT_PREFIX = 'mirrorSavedAt';
/** Android's AsyncStorage holds 6 MB in all and about 2 MB a value. The queue and the drafts need the rest. */
const MAX_TOTAL_LENGTH = 1_500_000;
const MAX_ENTRY_LENGTH = 300_000;
const MAX_ENTRY_COUNT = 400;

const storedItemsSchema = z.array(z.unknown());

/** Returns the items last saved under `key`, or null. Items that no longer match `schema` are dropped. */
export function readMirror<Item>(key: string, schema: z.ZodType<Item>): Item[] | null {
  const storedItems = parseStoredJson(readUserEntry(ENTRY_PREFIX + key), storedItemsSchema);
  return storedItems && storedItems.flatMap((item) => schema.safeParse(item).data ?? []);
}

/** Returns the item `id` of the entry `key`. It validates only that item, and parses no entry that lacks it. */
export function readMirrorItem<Item>(key: string, id: string, schema: z.ZodType<Item>): Item | null {
  const text = readUserEntry(ENTRY_PREFIX + key);
  if (!text?.includes(`"id":${JSON.stringify(id)}`)) return null;
  const storedItem = parseStoredJson(text, storedItemsSchema)?.find((item) => isPlainObject(item) && item.id === id);
  return schema.safeParse(storedItem).data ?? null;
}

function getSavedAtName(key: string): string {
  return `${SAVED_AT_PREFIX}/${key}`;
}

/** Lists the entries whose key starts with `keyPrefix`, from the least to the most recently saved. */
function listMirrorEntries(keyPrefix: string) {
  const entries = listUserEntries(ENTRY_PREFIX + keyPrefix).map(([name, value]) => {
    const key = name.slice(ENTRY_PREFIX.length);
    return { key, length: value.length, savedAt: Number(readUserEntry(getSavedAtName(key))) || 0 };
  });
  return sortBy(entries, ['savedAt']);
}

/** Lists the mirrored keys that start with `keyPrefix`, most recently saved first. */
export function listMirrorKeys(keyPrefix: string): string[] {
  return listMirrorEntries(keyPrefix)
    .map(({ key }) => key)
    .reverse();
}

export function isMirrorEntry(name: string): boolean {
  return name.startsWith(ENTRY_PREFIX) || name.startsWith(SAVED_AT_PREFIX);
}

export function getMirrorSavedAt(): number | null {
  return Math.max(0, ...listUserEntries(SAVED_AT_PREFIX).map(([, value]) => Number(value))) || null;
}

function listKeysToEvict(): string[] {
  const entries = listMirrorEntries('');
  let totalLength = sumBy(entries, ({ length }) => length);
  const keys: string[] = [];
  for (const { key, length } of entries) {
    if (totalLength <= MAX_TOTAL_LENGTH && entries.length - keys.length <= MAX_ENTRY_COUNT) break;
    keys.push(key);
    totalLength -= length;
  }
  return keys;
}

function removeMirrorKeys(keys: string[]): Promise<void> {
  return removeUserEntries(keys.flatMap((key) => [ENTRY_PREFIX + key, getSavedAtName(key)]));
}

function serializeLeadingItems(items: readonly unknown[]): string {
  const text = JSON.stringify(items);
  return text.length <= MAX_ENTRY_LENGTH ? text : serializeLeadingItems(items.slice(0, items.length / 2));
}

export function writeMirror(key: string, items: readonly unknown[]): void {
  Promise.all([
    writeUserEntry(ENTRY_PREFIX + key, serializeLeadingItems(items)),
    writeUserEntry(getSavedAtName(key), String(getNow())),
    removeMirrorKeys(listKeysToEvict()),
  ]).catch(reportUnexpectedError);
}

/** Removes the mirrored results whose key starts with `keyPrefix`; by default all of them. */
export function clearMirror(keyPrefix = ''): Promise<void> {
  return removeMirrorKeys(listMirrorKeys(keyPrefix));
}
