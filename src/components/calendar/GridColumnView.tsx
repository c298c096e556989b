import { memo, useDeferredValue, useRef, useState } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { getTimeAtMinute, MINUTES_PER_DAY, SLOT_MINUTES } from '@/calendar/calendarTime';
import { POINTS_PER_MINUTE, type GridColumn } from '@/calendar/gridLayout';
import { RADIUS } from '@/theme/metrics';
import { applyAlpha } from '@/theme/palette';
import { defineStyles } from '@/theme/theme';
import { NowLine } from './HourLines';
import { ItemBlock } from './ItemBlock';
import { openNewEventForm } from './openEventForm';
import { OverflowBlock } from './OverflowBlock';

/** Creates an event at the tapped time. Screen readers use the New event button, which needs no position. */
function EmptySlots({ column }: { column: GridColumn }) {
  const styles = useStyles();
  const pressedMinute = useRef(0);
  const [highlightTop, setHighlightTop] = useState<number | null>(null);

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    const slotIndex = Math.floor(nativeEvent.locationY / POINTS_PER_MINUTE / SLOT_MINUTES);
    pressedMinute.current = Math.min(slotIndex * SLOT_MINUTES, MINUTES_PER_DAY - SLOT_MINUTES);
    setHighlightTop(pressedMinute.current * POINTS_PER_MINUTE);
  }

  return (
    <Pressable
      testID={`slots/${column.key}`}
      accessible={false}
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      onPressIn={handlePressIn}
      onPressOut={() => setHighlightTop(null)}
      onPress={() => openNewEventForm(getTimeAtMinute(column.day.start, pressedMinute.current), column.userId)}
    >
      {highlightTop !== null && <View style={[styles.highlight, { top: highlightTop }]} />}
    </Pressable>
  );
}

export const GridColumnView = memo(function GridColumnView({
  column,
  showsAssignee,
}: {
  column: GridColumn;
  showsAssignee: boolean;
}) {
  const styles = useStyles();
  // A crowded day has dozens of blocks, which a change of view does not wait for.
  const isFirstRender = useDeferredValue(false, true);
  const blocks = isFirstRender ? [] : column.blocks;
  return (
    <View style={[styles.column, showsAssignee && styles.dayBoundary, { left: column.left, width: column.width }]}>
      <EmptySlots column={column} />
      {blocks.map(({ entries, startMinute, endMinute, laneIndex, laneCount }) => {
        const [item] = entries;
        const key = `${item.kind}/${item.id}`;
        const width = column.width / laneCount;
        const frame = {
          top: startMinute * POINTS_PER_MINUTE,
          height: (endMinute - startMinute) * POINTS_PER_MINUTE,
          left: laneIndex * width,
          width,
        };
        return entries.length === 1 ? (
          <ItemBlock key={key} item={item} frame={frame} showsAssignee={showsAssignee} />
        ) : (
          <OverflowBlock
            key={key}
            count={entries.length}
            start={getTimeAtMinute(column.day.start, startMinute)}
            frame={frame}
          />
        );
      })}
      <NowLine day={column.day} />
    </View>
  );
});

const useStyles = defineStyles(({ colors, tintAlpha }) => ({
  column: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 1, borderLeftColor: colors.hairline },
  dayBoundary: { borderLeftColor: colors.rim },
  highlight: {
    height: SLOT_MINUTES * POINTS_PER_MINUTE,
    borderRadius: RADIUS.sm,
    backgroundColor: applyAlpha(colors.accent, tintAlpha),
    pointerEvents: 'none',
  },
}));
