import { useTranslation } from 'react-i18next';
import { containsTime, listWeekDays, type TimeRange } from '@/calendar/calendarTime';
import { showDay } from '@/calendar/calendarViewStore';
import { useFormatters } from '@/i18n/useFormatters';
import { triggerHaptic } from '@/lib/haptics';
import { useNow } from '@/lib/useNow';
import { RADIUS } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { defineStyles } from '@/theme/theme';
import { Column, Row } from '../Flex';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SATURDAY = 6;
/** Across a tablet, the days would read as the headers of the columns under them. */
const MAX_STRIP_WIDTH = 420;

function getNumberColor(isToday: boolean, isWeekend: boolean): ColorName {
  if (isToday) return 'accentText';
  return isWeekend ? 'textSupporting' : 'text';
}

/** Opens `day`. With `isSelected` it is one choice of the strip, and without it the header of a week's column. */
export function DayButton({ day, isSelected }: { day: TimeRange; isSelected?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = useFormatters().toMoment(day.start);
  const isToday = containsTime(day, useNow(60_000));
  const isFilled = isSelected ?? isToday;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={date.format(t('calendar.dayFormat'))}
      style={styles.target}
      onPress={() => {
        triggerHaptic('selection');
        showDay(day.start);
      }}
    >
      <Column align="center" justify="center" style={[styles.tile, isFilled && styles.filled]}>
        <Text variant="caption" color={isFilled ? 'onAccent' : 'textSupporting'} isChrome>
          {date.format('ddd')}
        </Text>
        <Text
          variant="rowTitle"
          weight="semibold"
          color={isFilled ? 'onAccent' : getNumberColor(isToday, date.isoWeekday() >= SATURDAY)}
          isChrome
        >
          {date.date()}
        </Text>
      </Column>
    </Touchable>
  );
}

export function DayStrip({ dayTime }: { dayTime: number }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('calendar.daysOfWeek')} justify="center" style={{ maxWidth: MAX_STRIP_WIDTH }}>
      {listWeekDays(dayTime).map((day, dayIndex) => (
        <DayButton key={dayIndex} day={day} isSelected={containsTime(day, dayTime)} />
      ))}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tile: { width: 44, height: 46, borderRadius: RADIUS.md },
  filled: { backgroundColor: colors.accent },
}));
