import { z } from 'zod';
import { getServerTimeAction } from '@/domain/linking/actions';
import { translate } from '@/i18n/i18n';
import { calibrateClock, useClockStore } from '@/lib/clock';
import { parseStoredJson } from '@/lib/json';
import { showToast } from '@/lib/toast';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { callAction } from '@/sync/callAction';
import { isServerReachable, watchReconnect } from '@/sync/connectivity';
import { readUserEntry, writeUserEntry } from './userStorage';

const OFFSET_ENTRY = 'clockOffsetMs';
const CHECK_INTERVAL_MS = 20_000;
const MAX_DRIFT_MS = 5_000;
const WARNING_OFFSET_MS = 5 * 60_000;

/** Constant until the device's clock is set, because `performance.now()` is monotonic. */
function getClockOrigin(): number {
  return Date.now() - performance.now();
}

/** Keeps `getNow()` on the server's time: from the stored offset at first, and again after the device's clock is set. */
export function startClockSync(): Unsubscribe {
  let calibratedOrigin = -Infinity;
  let wasClockWrong = false;

  async function synchronizeClock(): Promise<void> {
    const sentAt = Date.now();
    calibrateClock(await callAction(getServerTimeAction, {}), sentAt, Date.now());
    calibratedOrigin = getClockOrigin();

    const { offsetMs } = useClockStore.getState();
    const isClockWrong = Math.abs(offsetMs) > WARNING_OFFSET_MS;
    if (isClockWrong && !wasClockWrong) showToast(translate('common.device.wrongClock'));
    wasClockWrong = isClockWrong;
    await writeUserEntry(OFFSET_ENTRY, String(offsetMs));
  }

  function checkClock(): void {
    if (isServerReachable() && Math.abs(getClockOrigin() - calibratedOrigin) > MAX_DRIFT_MS)
      synchronizeClock().catch(reportUnexpectedError);
  }

  useClockStore.setState({ offsetMs: parseStoredJson(readUserEntry(OFFSET_ENTRY), z.number()) ?? 0 });
  const timer = setInterval(checkClock, CHECK_INTERVAL_MS);
  const stopWatching = watchReconnect(checkClock);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
