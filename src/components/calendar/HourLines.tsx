import { range } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import { containsTime, getMinuteOfDay, type TimeRange } from '@/calendar/calendarTime';
import { POINTS_PER_MINUTE, type GridColumn } from '@/calendar/gridLayout';
import { useFormatters } from '@/i18n/useFormatters';
import { useNow } from '@/lib/useNow';
import { RADIUS } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Row } from '../Flex';
import { Text } from '../Text';

export const HOUR_GUTTER_WIDTH = 50;
const HOUR_HEIGHT = 60 * POINTS_PER_MINUTE;
const LABEL_HEIGHT = 16;
const NOW_REFRESH_MS = 15_000;

function showsTime(columns: readonly GridColumn[], time: number): boolean {
  return columns.some(({ day }) => containsTime(day, time));
}

/** The label that `NowMarker` would overlap is left out. */
export const HourLines = memo(function HourLines({ columns }: { columns: readonly GridColumn[] }) {
  const styles = useStyles();
  const now = useNow(NOW_REFRESH_MS);
  const markerTop = showsTime(columns, now) ? getMinuteOfDay(now) * POINTS_PER_MINUTE : Infinity;
  return range(1, 25).map((hour) => (
    <Row key={hour} aria-hidden style={[styles.row, { top: hour * HOUR_HEIGHT }]}>
      <Text variant="figure" align="center" isChrome style={[styles.time, styles.hour]}>
        {Math.abs(hour * HOUR_HEIGHT - markerTop) >= LABEL_HEIGHT && `${String(hour % 24).padStart(2, '0')}:00`}
      </Text>
      <View style={styles.hourLine} />
    </Row>
  ));
});

/** The current time in the hour gutter, while today is among the `columns`. */
export function NowMarker({ columns }: { columns: readonly GridColumn[] }) {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const now = useNow(NOW_REFRESH_MS);
  if (!showsTime(columns, now)) return null;
  return (
    <Row aria-hidden style={[styles.row, { top: getMinuteOfDay(now) * POINTS_PER_MINUTE }]}>
      <View style={styles.nowBadge}>
        <Text testID="now-marker" variant="figure" color="onAccent" align="center" isChrome style={styles.time}>
          {formatTime(now)}
        </Text>
      </View>
      <View style={styles.nowConnector} />
    </Row>
  );
}

/** The current time across a column of today. */
export function NowLine({ day }: { day: TimeRange }) {
  const styles = useStyles();
  const now = useNow(NOW_REFRESH_MS);
  return containsTime(day, now) && <View style={[styles.nowLine, { top: getMinuteOfDay(now) * POINTS_PER_MINUTE }]} />;
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT + 1,
    marginTop: -LABEL_HEIGHT / 2,
    pointerEvents: 'none',
  },
  time: { fontSize: 10, lineHeight: 13 },
  hour: { width: HOUR_GUTTER_WIDTH, paddingLeft: 4 },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.hairline },
  nowBadge: {
    width: HOUR_GUTTER_WIDTH - 10,
    marginLeft: 7,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.negative,
  },
  nowConnector: { width: 4, height: 1, backgroundColor: colors.negative },
  nowLine: {
    position: 'absolute',
    left: -1,
    right: 0,
    height: 1,
    backgroundColor: colors.negative,
    pointerEvents: 'none',
  },
}));
