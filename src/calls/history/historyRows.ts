import moment from 'moment';
import type { Call } from '@/domain/calls/call';
import type { CallBack } from '@/domain/calls/callBack';
import type { CallFilter } from '@/domain/calls/callView';
import type { ListResult } from '@/sync/watchList';

export type HistoryRow = { id: string } & (
  | { kind: 'callBackHeader' | 'moreCallBacks' }
  | { kind: 'callBack'; callBack: CallBack }
  | { kind: 'day'; dayStart: number }
  | { kind: 'call'; call: Call }
);

/** All shows only a few call-backs, so that a backlog does not push the day's calls off the screen. */
const CALL_BACK_LIMITS: Record<CallFilter, number> = { all: 3, incoming: 0, outgoing: 0, missed: Infinity };

export function getDayStart(epochMs: number): number {
  return moment(epochMs).startOf('day').valueOf();
}

function buildDayRows(calls: readonly Call[]): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let dayStart = Infinity;
  for (const call of calls) {
    if (call.startedAt < dayStart) {
      dayStart = getDayStart(call.startedAt);
      rows.push({ id: `day/${dayStart}`, kind: 'day', dayStart });
    }
    rows.push({ id: `call/${call.id}`, kind: 'call', call });
  }
  return rows;
}

/** Returns the call-backs, then `calls` (newest first) under a header for each day. */
export function buildHistoryRows(
  filter: CallFilter,
  calls: readonly Call[],
  callBacks: ListResult<CallBack>,
): HistoryRow[] {
  const shownCallBacks = callBacks.items.slice(0, CALL_BACK_LIMITS[filter]);
  if (shownCallBacks.length === 0) return buildDayRows(calls);

  const rows: HistoryRow[] = [{ id: 'callBackHeader', kind: 'callBackHeader' }];
  for (const callBack of shownCallBacks) rows.push({ id: `callBack/${callBack.id}`, kind: 'callBack', callBack });
  if (callBacks.hasMore || shownCallBacks.length < callBacks.items.length) {
    rows.push({ id: 'moreCallBacks', kind: 'moreCallBacks' });
  }
  // In All, a call-back's row stands for its missed calls. Missed also lists each of them.
  const groupedCallIds = new Set(filter === 'all' ? shownCallBacks.flatMap(({ callIds }) => callIds) : []);
  return [...rows, ...buildDayRows(calls.filter(({ id }) => !groupedCallIds.has(id)))];
}

/** Counts the loaded calls since `dayStart`. `isLowerBound` is true when the next page may hold more of them. */
export function countCallsSince({ items, hasMore }: ListResult<Call>, dayStart: number) {
  const count = items.filter(({ startedAt }) => startedAt >= dayStart).length;
  return { count, isLowerBound: hasMore && count === items.length };
}
