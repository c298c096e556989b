import { isEqual, throttle } from 'es-toolkit';
import { getLiveTraffic } from '@/domain/traffic/liveTraffic';
import { getNow } from '@/lib/clock';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { getServices } from '@/services/services';
import { buildUnlinkedWidgetContent } from '@/services/unlinkedWidgetContent';
import type { WidgetContent } from '@/services/widgets';
import { getSession, useSessionStore } from '@/session/sessionStore';
import { isServerReachable } from '@/sync/connectivity';
import { watchWidgetSources, type WidgetSources } from './watchWidgetSources';
import { buildWidgetContent } from './widgetContent';

/** A redraw renders bitmaps on Android, so a burst of changes causes one. */
const REDRAW_THROTTLE_MS = 1_000;
/** Advances the "as of" time while nothing changes. */
const REFRESH_INTERVAL_MS = 5 * 60_000;

function showContent(content: WidgetContent): void {
  getServices().widgets.showContent(content).catch(reportUnexpectedError);
}

/** Keeps the home screen widgets current while the app runs, and clears them when the session ends. */
export function startWidgets(): Unsubscribe {
  let sources: WidgetSources | null = null;

  const scheduleRedraw = throttle(
    () => {
      // Offline, the widgets keep their last content with its time.
      if (!sources || !isServerReachable()) return;
      const now = getNow();
      showContent(
        buildWidgetContent({
          ...sources,
          now,
          traffic: getLiveTraffic(sources.trafficSnapshots, now, getSession().company.timeZone),
        }),
      );
    },
    REDRAW_THROTTLE_MS,
    { edges: ['trailing'] },
  );

  function watchSources(): Unsubscribe {
    const { user, access } = getSession();
    sources = null;
    return watchWidgetSources(user.favoriteIds, access.departmentIds, (loadedSources) => {
      sources = loadedSources;
      scheduleRedraw();
    });
  }

  let stopSources = watchSources();
  const refreshTimer = setInterval(scheduleRedraw, REFRESH_INTERVAL_MS);
  const stopWatchingSession = useSessionStore.subscribe(({ session }, { session: previous }) => {
    const hasNewDepartments = !isEqual(session?.access.departmentIds, previous?.access.departmentIds);
    if (hasNewDepartments || !isEqual(session?.user.favoriteIds, previous?.user.favoriteIds)) {
      stopSources();
      stopSources = watchSources();
    }
    if (session?.user.language !== previous?.user.language) scheduleRedraw();
  });

  return () => {
    stopWatchingSession();
    stopSources();
    clearInterval(refreshTimer);
    scheduleRedraw.cancel();
    showContent(buildUnlinkedWidgetContent());
  };
}
