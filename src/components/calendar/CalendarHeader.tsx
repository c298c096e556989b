import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getDayRange, getDefaultEventStart, getWeekRange } from '@/calendar/calendarTime';
import { showToday } from '@/calendar/calendarViewStore';
import type { CalendarView } from '@/calendar/gridLayout';
import { useFormatters } from '@/i18n/useFormatters';
import { getNow } from '@/lib/clock';
import { GUTTER, SPACE } from '@/theme/metrics';
import { Column, Row } from '../Flex';
import { IconButton } from '../IconButton';
import { Pill } from '../Pill';
import { LargeTitle } from '../screen/LargeTitle';
import { TopBar } from '../screen/TopBar';
import { useIsShortWindow } from '../screen/useIsShortWindow';
import { OfflineBanner } from '../sync/OfflineBanner';
import { Text } from '../Text';
import { ViewSegments, WeekStepper } from './CalendarControls';
import { DayStrip } from './DayStrip';
import { openNewEventForm } from './openEventForm';

const MIN_SINGLE_ROW_WINDOW_WIDTH = 700;

interface CalendarHeaderProps {
  view: CalendarView;
  now: number;
  /** Null until the items have loaded. */
  itemCount: number | null;
}

function HeaderActions({ dayTime }: { dayTime: number }) {
  const { t } = useTranslation();
  return (
    <>
      <Pill label={t('common.time.today')} onPress={showToday}>
        <Text variant="label" color="text" isChrome>
          {t('common.time.today')}
        </Text>
      </Pill>
      <IconButton
        icon="add"
        label={t('calendar.form.newTitle')}
        onPress={() => openNewEventForm(getDefaultEventStart(getDayRange(dayTime), getNow()))}
      />
    </>
  );
}

export function CalendarHeader({ view, now, itemCount }: CalendarHeaderProps) {
  const { t } = useTranslation();
  const { toMoment, formatDate } = useFormatters();
  // The header does not scroll, so a short window gives the large title's space to the grid.
  const isCompact = useIsShortWindow();
  const isWide = useWindowDimensions().width >= MIN_SINGLE_ROW_WINDOW_WIDTH;

  const day = toMoment(view.dayTime);
  const week = getWeekRange(view.dayTime);
  const period =
    view.mode === 'day'
      ? upperFirst(day.format(t(day.isSame(now, 'year') ? 'calendar.dayFormat' : 'calendar.dayAndYearFormat')))
      : `${formatDate(week.start)} – ${formatDate(week.end - 1)}`;
  const subtitle = itemCount ? `${period} · ${t('calendar.eventCount', { count: itemCount })}` : period;
  const accessory = (
    <Row gap={SPACE.sm}>
      <WeekStepper dayTime={view.dayTime} />
      {isWide && <ViewSegments view={view} style={styles.inlineSegments} />}
    </Row>
  );

  return (
    <>
      <TopBar title={t('calendar.title')} isCollapsed={isCompact} actions={<HeaderActions dayTime={view.dayTime} />} />
      {isCompact ? (
        <Row style={styles.compactTitle}>
          <Text role="heading" aria-level={1} variant="label" fill isChrome numberOfLines={2}>
            {subtitle}
          </Text>
          {accessory}
        </Row>
      ) : (
        <LargeTitle title={t('calendar.title')} subtitle={subtitle} titleAccessory={accessory} />
      )}
      <Column gap={SPACE.sm} style={{ paddingHorizontal: GUTTER, paddingTop: isCompact ? 0 : SPACE.md }}>
        {!isWide && <ViewSegments view={view} />}
        <OfflineBanner />
        {view.mode === 'day' && <DayStrip dayTime={view.dayTime} />}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  compactTitle: { paddingHorizontal: GUTTER, paddingVertical: 2 },
  inlineSegments: { width: 340 },
});
