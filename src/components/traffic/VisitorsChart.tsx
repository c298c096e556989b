import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { TrafficDay } from '@/domain/traffic/trafficPeriod';
import { triggerHaptic } from '@/lib/haptics';
import { SPACE } from '@/theme/metrics';
import { applyAlpha } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { Column, Row } from '../Flex';
import { ScrubArea } from '../ScrubArea';
import { Text } from '../Text';
import { CHART_HEIGHT, computeBars, findBarIndex } from './chartGeometry';
import { useDayLabels } from './useDayLabels';

interface ChartProps {
  days: TrafficDay[];
  today: string;
  selectedDate: string;
}

const DAYS_PER_WEEK = 7;
const UNSELECTED_BAR_ALPHA = 0.35;
const MAX_BAR_RADIUS = 4;

function DateAxis({ days, today, selectedDate }: ChartProps) {
  const { formatWeekday, formatDayOfMonth } = useDayLabels(today);
  const isWeek = days.length <= DAYS_PER_WEEK;
  const monthTickIndexes = [0, Math.floor(days.length / 2), days.length - 1];
  const ticks = days.filter((_, index) => isWeek || monthTickIndexes.includes(index));
  return (
    <Row aria-hidden justify="space-between" style={{ paddingTop: SPACE.sm }}>
      {ticks.map(({ date }) => (
        <Text
          key={date}
          variant="caption"
          align="center"
          color={date === selectedDate ? 'accentText' : 'textSupporting'}
          weight={date === selectedDate ? 'semibold' : 'regular'}
          fill={isWeek}
          isChrome
        >
          {isWeek ? formatWeekday(date) : formatDayOfMonth(date)}
        </Text>
      ))}
    </Row>
  );
}

export function VisitorsChart({ onSelectDate, ...chartProps }: ChartProps & { onSelectDate(date: string): void }) {
  const { days, today, selectedDate } = chartProps;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatFullDay, formatVisitors } = useDayLabels(today);
  const [width, setWidth] = useState(0);
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const visitorCounts = days.map(({ visitors }) => visitors ?? 0);

  function handleScrub(fraction: number): void {
    const day = days[findBarIndex(fraction, days.length)];
    if (!day || day.date === selectedDate) return;
    triggerHaptic('selection');
    onSelectDate(day.date);
  }

  return (
    <ScrubArea role="group" aria-label={t('traffic.chart.label')} onScrub={handleScrub}>
      <Column aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {computeBars(visitorCounts, width).map((bar, index) => (
            <Rect
              key={index}
              {...bar}
              rx={Math.min(bar.width / 3, MAX_BAR_RADIUS)}
              fill={index === selectedIndex ? colors.accent : applyAlpha(colors.accent, UNSELECTED_BAR_ALPHA)}
            />
          ))}
        </Svg>
      </Column>
      <DateAxis {...chartProps} />
      {/* A screen reader steps through these columns, or reads the one under the finger. */}
      <Row align="stretch" style={StyleSheet.absoluteFill}>
        {days.map((day) => (
          <Column
            key={day.date}
            fill
            accessible
            role="img"
            aria-label={`${formatFullDay(day.date)}, ${formatVisitors(day)}`}
          />
        ))}
      </Row>
    </ScrubArea>
  );
}
