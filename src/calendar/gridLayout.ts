import { clamp, sortBy, sumBy, uniq } from 'es-toolkit';
import type { CalendarItem } from './calendarItem';
import { getDayRange, getDaySpan, listWeekDays, overlapsRange, type DaySpan, type TimeRange } from './calendarTime';
import { layOutOverlaps, type Block } from './overlapLayout';

export const POINTS_PER_MINUTE = 1;
/** Gives the shortest event a 44-point touch target. */
export const MIN_BLOCK_MINUTES = 45;
const NARROW_LANE_WIDTH = 44;
/** Fits a word of a title, and a first name. */
const READABLE_LANE_WIDTH = 76;
/** Bounds the width of a busy day, and the number of blocks in a week. The day view shows every event. */
const MAX_WEEK_LANE_COUNT = 3;

export interface CalendarView {
  mode: 'day' | 'week';
  scope: 'me' | 'team';
  /** Any time of the selected day. */
  dayTime: number;
}

type GridBlock = Block<CalendarItem & DaySpan>;

export interface GridColumn {
  key: string;
  day: TimeRange;
  /** The person whose column this is. Null in the week view. */
  userId: string | null;
  blocks: GridBlock[];
  left: number;
  width: number;
}

/** A day shows the user, then the teammates who have an event, earliest first. */
function listColumnSubjects(items: readonly CalendarItem[], { mode, dayTime }: CalendarView, ownUserId: string) {
  if (mode === 'week') return listWeekDays(dayTime).map((day, index) => ({ key: `day/${index}`, day, userId: null }));
  const userIds = uniq([ownUserId, ...sortBy(items, ['start', 'assigneeId']).map((item) => item.assigneeId)]);
  const day = getDayRange(dayTime);
  return userIds.map((userId) => ({ key: `user/${userId}`, day, userId }));
}

/** Lays out the `items` of the view's range. The columns fill `viewportWidth`, and exceed it rather than get too narrow. */
export function layOutGrid(
  items: readonly CalendarItem[],
  view: CalendarView,
  ownUserId: string,
  viewportWidth: number,
): GridColumn[] {
  const laneWidth = view.mode === 'week' && view.scope === 'me' ? NARROW_LANE_WIDTH : READABLE_LANE_WIDTH;
  const limits = { maxLaneCount: view.mode === 'week' ? MAX_WEEK_LANE_COUNT : Infinity, minMinutes: MIN_BLOCK_MINUTES };

  const columns = listColumnSubjects(items, view, ownUserId).map((subject) => {
    const entries = items
      .filter((item) => overlapsRange(item, subject.day) && [null, item.assigneeId].includes(subject.userId))
      .map((item) => ({ ...item, ...getDaySpan(item, subject.day) }));
    const blocks = layOutOverlaps(entries, limits);
    return { ...subject, blocks, width: laneWidth * Math.max(1, ...blocks.map(({ laneCount }) => laneCount)) };
  });

  const scale = Math.max(1, viewportWidth / sumBy(columns, ({ width }) => width));
  let right = 0;
  return columns.map((column) => {
    const width = column.width * scale;
    right += width;
    return { ...column, width, left: right - width };
  });
}

const PREFERRED_TOP_MINUTE = 8.5 * 60;

/** Returns the scroll offset that shows the working day, moved only as far as needed to show `focusMinute` too. */
export function getScrollTop(focusMinute: number, viewportHeight: number): number {
  const focusTop = focusMinute * POINTS_PER_MINUTE;
  const top = clamp(
    PREFERRED_TOP_MINUTE * POINTS_PER_MINUTE,
    focusTop - viewportHeight * 0.7,
    focusTop - viewportHeight * 0.1,
  );
  return Math.max(0, top);
}
