import { sortBy } from 'es-toolkit';
import type { DaySpan } from './calendarTime';

export interface Block<Entry> extends DaySpan {
  /** More than one when the block stands for entries that found no lane of their own. */
  entries: [Entry, ...Entry[]];
  laneIndex: number;
  /** The number of lanes that share the column's width at this block. */
  laneCount: number;
}

/** Splits `entries` into groups that are connected by overlaps. Groups and their entries are in order of start. */
function groupOverlapping<Entry extends DaySpan>(entries: readonly Entry[]): Entry[][] {
  const groups: Entry[][] = [];
  let groupEndMinute = -Infinity;
  for (const entry of sortBy(entries, ['startMinute', ({ endMinute }) => -endMinute])) {
    if (entry.startMinute >= groupEndMinute) groups.push([]);
    groups.at(-1)?.push(entry);
    groupEndMinute = Math.max(groupEndMinute, entry.endMinute);
  }
  return groups;
}

function assignLanes<Entry extends DaySpan>(group: Entry[], maxLaneCount: number, minMinutes: number): Block<Entry>[] {
  const blocks: Omit<Block<Entry>, 'laneCount'>[] = [];
  const lastBlockByLane: typeof blocks = [];

  for (const entry of group) {
    const { startMinute, endMinute } = entry;
    const freeLaneIndex = lastBlockByLane.findIndex((block) => block.endMinute <= startMinute);
    const laneIndex = freeLaneIndex >= 0 ? freeLaneIndex : Math.min(lastBlockByLane.length, maxLaneCount - 1);
    const lastBlock = lastBlockByLane[laneIndex];

    // With no lane free, the last lane's block ends early, or takes the entry in when it would become too short.
    if (lastBlock && startMinute < lastBlock.startMinute + minMinutes) {
      lastBlock.entries.push(entry);
      lastBlock.endMinute = Math.max(lastBlock.endMinute, endMinute);
      continue;
    }
    if (lastBlock) lastBlock.endMinute = Math.min(lastBlock.endMinute, startMinute);
    const block: (typeof blocks)[number] = { entries: [entry], startMinute, endMinute, laneIndex };
    blocks.push(block);
    lastBlockByLane[laneIndex] = block;
  }
  return blocks.map((block) => ({ ...block, laneCount: lastBlockByLane.length }));
}

/** Places one column's `entries` side by side wherever they overlap. No block is shorter than `minMinutes`. */
export function layOutOverlaps<Entry extends DaySpan>(
  entries: readonly Entry[],
  { maxLaneCount, minMinutes }: { maxLaneCount: number; minMinutes: number },
): Block<Entry>[] {
  const paddedEntries = entries.map((entry) => ({
    ...entry,
    endMinute: Math.max(entry.endMinute, entry.startMinute + minMinutes),
  }));
  return groupOverlapping(paddedEntries).flatMap((group) => assignLanes(group, maxLaneCount, minMinutes));
}
