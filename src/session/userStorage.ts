import { partition } from 'es-toolkit';
import { AppError, STORAGE_FULL_REASON } from '@/domain/errors';
import { reportUnexpectedError } from '@/services/errorReporting';
import { getServices } from '@/services/services';

/** Increase it only together with a migration of the queue and the drafts. */
const FORMAT_VERSION = 1;
const ALL_USERS_PREFIX = 'ahize/users/';

/** The open user's entries are held in memory, so that the first frame can read them synchronously. */
let openStorage: { prefix: string; entries: Map<string, string> } | null = null;

function getUserPrefix(uid: string): string {
  return `${ALL_USERS_PREFIX}${uid}/v${FORMAT_VERSION}/`;
}

/** Storage that cannot be read opens empty, so that the app still works. */
export async function openUserStorage(uid: string): Promise<{ isReadable: boolean }> {
  const prefix = getUserPrefix(uid);
  const storedEntries = await getServices().storage.readEntries(prefix).catch(reportUnexpectedError);
  const entries = new Map((storedEntries ?? []).map(([key, value]) => [key.slice(prefix.length), value]));
  openStorage = { prefix, entries };
  return { isReadable: storedEntries !== undefined };
}

export function readUserEntry(name: string): string | undefined {
  return openStorage?.entries.get(name);
}

/** Lists entries from the least to the most recently written. */
export function listUserEntries(namePrefix: string): [name: string, value: string][] {
  return [...(openStorage?.entries ?? [])].filter(([name]) => name.startsWith(namePrefix));
}

/** Does nothing once the session has ended, so that a late write cannot outlive the wipe. */
export async function writeUserEntry(name: string, value: string): Promise<void> {
  if (!openStorage) return;
  openStorage.entries.delete(name);
  openStorage.entries.set(name, value);
  try {
    await getServices().storage.writeEntry(openStorage.prefix + name, value);
  } catch (error) {
    throw new AppError('too_large', `The entry ${name} was not stored: ${String(error)}`, STORAGE_FULL_REASON);
  }
}

export async function removeUserEntries(names: string[]): Promise<void> {
  if (!openStorage || names.length === 0) return;
  const { prefix, entries } = openStorage;
  for (const name of names) entries.delete(name);
  await getServices().storage.removeEntries(names.map((name) => prefix + name));
}

/** Deletes every user's cache, drafts and queue from this device, except those of `keptUid`. */
export async function wipeUserStorage(keptUid?: string): Promise<{ hasKeptEntries: boolean }> {
  openStorage = null;
  const { storage } = getServices();
  const keys = (await storage.readEntries(ALL_USERS_PREFIX)).map(([key]) => key);
  const [keptKeys, wipedKeys] = partition(
    keys,
    (key) => keptUid !== undefined && key.startsWith(getUserPrefix(keptUid)),
  );
  if (wipedKeys.length > 0) await storage.removeEntries(wipedKeys);
  return { hasKeptEntries: keptKeys.length > 0 };
}
