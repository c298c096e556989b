import { sumBy } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedScrollHandler, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { containsTime } from '@/calendar/calendarTime';
import type { GridColumn } from '@/calendar/gridLayout';

/** The mounted columns change once in this many points of scrolling, and extend as far beyond the viewport. */
const WINDOW_STEP = 160;

interface ColumnScrollOptions {
  viewportWidth: number;
  /** The first column of this day is scrolled into view, and again whenever `focusTime` changes. */
  dayTime: number;
  focusTime: number | null;
}

/** Scrolls the columns sideways together with their headers, and mounts only those near the viewport. */
export function useColumnScroll(
  columns: readonly GridColumn[],
  { viewportWidth, dayTime, focusTime }: ColumnScrollOptions,
) {
  const scrollRef = useRef<Animated.ScrollView>(null);
  const offset = useSharedValue(0);
  const [stepIndex, setStepIndex] = useState(0);
  const contentWidth = Math.floor(sumBy(columns, ({ width }) => width));

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const nextStepIndex = Math.floor(contentOffset.x / WINDOW_STEP);
    if (nextStepIndex !== Math.floor(offset.get() / WINDOW_STEP)) scheduleOnRN(setStepIndex, nextStepIndex);
    offset.set(contentOffset.x);
  });
  const headerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));

  const dayColumn = columns.find(({ day }) => containsTime(day, dayTime));
  const dayOffset = dayColumn && dayColumn.left + dayColumn.width > viewportWidth ? dayColumn.left : 0;
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: dayOffset, animated: false });
  }, [dayOffset, dayColumn?.key, dayTime, focusTime]);

  const windowStart = Math.min(stepIndex * WINDOW_STEP, contentWidth - viewportWidth) - WINDOW_STEP;
  const windowEnd = windowStart + viewportWidth + 3 * WINDOW_STEP;
  const mountedColumns = columns.filter(({ left, width }) => left < windowEnd && left + width > windowStart);
  return { scrollRef, handleScroll, headerStyle, contentWidth, mountedColumns };
}
