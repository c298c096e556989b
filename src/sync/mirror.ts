import { isPlainObject, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { getNow } from '@/lib/clock';
import { parseStoredJson } from '@/lib/json';
import { reportUnexpectedError } from '@/services/errorReporting';
import { listUserEntries, readUserEntry, removeUserEntries, writeUserEntry } from '@/session/userStorage';

const ENTRY_PREFIX = 'mirror/';
const SAVED_AT_ENTRY = 'mirrorSavedAt';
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

/** Lists the mirrored keys that start with `keyPrefix`, most recently saved first. */
export function listMirrorKeys(keyPrefix: string): string[] {
  return listUserEntries(ENTRY_PREFIX + keyPrefix)
    .map(([name]) => name.slice(ENTRY_PREFIX.length))
    .reverse();
}

export function isMirrorEntry(name: string): boolean {
  return name.startsWith(ENTRY_PREFIX) || name === SAVED_AT_ENTRY;
}

export function getMirrorSavedAt(): number | null {
  return parseStoredJson(readUserEntry(SAVED_AT_ENTRY), z.number());
}

function listEntriesToEvict(): string[] {
  const entries = listUserEntries(ENTRY_PREFIX);
  let totalLength = sumBy(entries, ([, value]) => value.length);
  const names: string[] = [];
  for (const [name, value] of entries) {
    if (totalLength <= MAX_TOTAL_LENGTH && entries.length - names.length <= MAX_ENTRY_COUNT) break;
    names.push(name);
    totalLength -= value.length;
  }
  return names;
}

function serializeLeadingItems(items: readonly unknown[]): string {
  const text = JSON.stringify(items);
  return text.length <= MAX_ENTRY_LENGTH ? text : serializeLeadingItems(items.slice(0, items.length / 2));
}

export function writeMirror(key: string, items: readonly unknown[]): void {
  Promise.all([
    writeUserEntry(ENTRY_PREFIX + key, serializeLeadingItems(items)),
    writeUserEntry(SAVED_AT_ENTRY, String(getNow())),
    removeUserEntries(listEntriesToEvict()),
  ]).catch(reportUnexpectedError);
}

/** Removes the mirrored results whose key starts with `keyPrefix`; by default all of them. */
export function clearMirror(keyPrefix = ''): Promise<void> {
  return removeUserEntries(listUserEntries(ENTRY_PREFIX + keyPrefix).map(([name]) => name));
}
