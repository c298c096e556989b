import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { getDayRange } from '@/calendar/calendarTime';
import { useCalendarViewStore } from '@/calendar/calendarViewStore';
import { useCalendarItems } from '@/calendar/useCalendarItems';
import { useNow } from '@/lib/useNow';
import { Screen } from '../screen/Screen';
import { LoadStateView, type StateMessageProps } from '../States';
import { CalendarHeader } from './CalendarHeader';
import { GridNotice } from './GridNotice';
import { TimeGrid } from './TimeGrid';

export function CalendarScreen() {
  const { t } = useTranslation();
  const now = useNow(60_000);
  const { mode, scope, dayTime, focusTime } = useCalendarViewStore();
  const view = { mode, scope, dayTime: getDayRange(dayTime ?? now).start };
  const list = useCalendarItems(view);
  const isEmpty = list.items.length === 0;

  // The next visit keeps the mode and the scope, and opens on today.
  useEffect(() => () => useCalendarViewStore.setState({ dayTime: null, focusTime: null }), []);

  const empty: StateMessageProps = {
    icon: 'calendar-outline',
    title: t(`calendar.empty.${scope}`),
    message: t('calendar.empty.message'),
  };

  return (
    <Screen>
      <CalendarHeader view={view} now={now} itemCount={list.status === 'ready' ? list.items.length : null} />
      {list.status === 'failed' || (list.status === 'offline' && isEmpty) ? (
        <ScrollView>
          <LoadStateView state={list} empty={empty} />
        </ScrollView>
      ) : (
        <TimeGrid
          {...view}
          items={list.items}
          focusTime={focusTime}
          notice={(isEmpty || list.status !== 'ready') && <GridNotice status={list.status} empty={empty} />}
        />
      )}
    </Screen>
  );
}
