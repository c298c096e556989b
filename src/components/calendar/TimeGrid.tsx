import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import Animated from 'react-native-reanimated';
import type { CalendarItem } from '@/calendar/calendarItem';
import { getMinuteOfDay, MINUTES_PER_DAY } from '@/calendar/calendarTime';
import {
  getScrollTop,
  layOutGrid,
  MIN_BLOCK_MINUTES,
  POINTS_PER_MINUTE,
  type CalendarView,
} from '@/calendar/gridLayout';
import { getNow } from '@/lib/clock';
import { useAccess } from '@/session/sessionStore';
import { SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Column, Row } from '../Flex';
import { ColumnHeader } from './ColumnHeader';
import { GridColumnView } from './GridColumnView';
import { HOUR_GUTTER_WIDTH, HourLines, NowMarker } from './HourLines';
import { useColumnScroll } from './useColumnScroll';

/** Leaves room for the shortest block to start just before midnight. */
const GRID_HEIGHT = (MINUTES_PER_DAY + MIN_BLOCK_MINUTES) * POINTS_PER_MINUTE;

interface TimeGridProps extends CalendarView {
  items: readonly CalendarItem[];
  focusTime: number | null;
  notice: ReactNode;
}

function getHeaderHeight({ mode, scope }: Omit<CalendarView, 'dayTime'>): number {
  if (mode === 'week') return 62;
  return scope === 'team' ? 44 : 8;
}

function SizedGrid({ mode, scope, dayTime, items, focusTime, size }: TimeGridProps & { size: LayoutRectangle }) {
  const styles = useStyles();
  const { userId } = useAccess();
  // Seven days need the whole width.
  const viewportWidth = size.width - HOUR_GUTTER_WIDTH - (mode === 'day' ? SPACE.sm : 0);
  const headerHeight = getHeaderHeight({ mode, scope });
  const columns = useMemo(
    () => layOutGrid(items, { mode, scope, dayTime }, userId, viewportWidth),
    [items, mode, scope, dayTime, userId, viewportWidth],
  );
  const { scrollRef, handleScroll, headerStyle, contentWidth, mountedColumns } = useColumnScroll(columns, {
    viewportWidth,
    dayTime,
    focusTime,
  });

  const hoursRef = useRef<ScrollView>(null);
  function scrollToFocusTime(): void {
    const y = getScrollTop(getMinuteOfDay(focusTime ?? getNow()), size.height - headerHeight);
    hoursRef.current?.scrollTo({ y, animated: false });
  }
  const handleFocusTimeChange = useEffectEvent(scrollToFocusTime);
  useEffect(() => handleFocusTimeChange(), [focusTime]);

  return (
    <>
      <View style={[styles.header, { height: headerHeight }]}>
        <View style={styles.headerViewport}>
          <Animated.View style={[{ flex: 1, width: contentWidth }, headerStyle]}>
            {(mode === 'week' || scope === 'team') &&
              mountedColumns.map((column) => <ColumnHeader key={column.key} column={column} />)}
          </Animated.View>
        </View>
      </View>
      <ScrollView ref={hoursRef} tabIndex={0} onContentSizeChange={scrollToFocusTime}>
        <Row align="stretch" style={{ height: GRID_HEIGHT }}>
          <HourLines columns={columns} />
          <Animated.ScrollView
            ref={scrollRef}
            horizontal
            tabIndex={0}
            bounces={false}
            scrollEventThrottle={16}
            onScroll={handleScroll}
            style={styles.columns}
            contentContainerStyle={{ width: contentWidth }}
          >
            {mountedColumns.map((column) => (
              <GridColumnView key={column.key} column={column} showsAssignee={mode === 'week' && scope === 'team'} />
            ))}
          </Animated.ScrollView>
          <NowMarker columns={columns} />
        </Row>
      </ScrollView>
    </>
  );
}

/** Hours run down and columns across: people in the day view, and days in the week view. */
export function TimeGrid(props: TimeGridProps) {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  return (
    <Column fill onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size && size.width > 0 && <SizedGrid {...props} size={size} />}
      {props.notice}
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  header: { paddingLeft: HOUR_GUTTER_WIDTH, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  headerViewport: { flex: 1, overflow: 'hidden' },
  columns: { marginLeft: HOUR_GUTTER_WIDTH },
}));
