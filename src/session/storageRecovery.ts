import { z } from 'zod';
import { translate } from '@/i18n/i18n';
import { parseStoredJson } from '@/lib/json';
import { showToast } from '@/lib/toast';
import { reportUnexpectedError } from '@/services/errorReporting';
import { clearMirror, isMirrorEntry } from '@/sync/mirror';
import { listUserEntries, readUserEntry, removeUserEntries, writeUserEntry } from './userStorage';

const WRITE_RETRY_DELAY_MS = 3_000;

const retryTimersByName = new Map<string, ReturnType<typeof setTimeout>>();

/** Writes an entry that exists only on this device. If storage is full, the mirror is evicted to make room. */
export async function writePriorityEntry(name: string, value: string): Promise<void> {
  try {
    await writeUserEntry(name, value);
  } catch {
    await clearMirror();
    const latestValue = readUserEntry(name);
    if (latestValue !== undefined) await writeUserEntry(name, latestValue);
  }
}

/** Like `writePriorityEntry`, but a failure warns the user, once, and the write repeats until it succeeds. */
export async function writeEntryWithRetries(name: string, value: string | undefined): Promise<void> {
  try {
    if (value !== undefined) await writePriorityEntry(name, value);
    clearTimeout(retryTimersByName.get(name));
    retryTimersByName.delete(name);
  } catch {
    if (!retryTimersByName.has(name)) showToast(translate('common.device.storageFull'), 'negative');
    clearTimeout(retryTimersByName.get(name));
    const retryTimer = setTimeout(() => writeEntryWithRetries(name, readUserEntry(name)), WRITE_RETRY_DELAY_MS);
    retryTimersByName.set(name, retryTimer);
  }
}

/** Removes the entries outside the mirror that are not JSON, and returns their count. The mirror repairs itself. */
export function removeCorruptEntries(): number {
  const names = listUserEntries('')
    .filter(([name, value]) => !isMirrorEntry(name) && parseStoredJson(value, z.unknown()) === null)
    .map(([name]) => name);
  removeUserEntries(names).catch(reportUnexpectedError);
  return names.length;
}
