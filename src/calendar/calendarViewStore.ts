import type { EventValues } from '@/domain/calendar/event';
import { getNow } from '@/lib/clock';
import { createScopedStore } from '@/session/scopedStore';
import { getSession } from '@/session/sessionStore';
import type { CalendarView } from './gridLayout';

interface CalendarViewState extends Omit<CalendarView, 'dayTime'> {
  /** Null follows today, also past midnight. */
  dayTime: number | null;
  /** The grid scrolls to this time whenever it changes. Null is the time at which the grid appeared. */
  focusTime: number | null;
}

export const useCalendarViewStore = createScopedStore<CalendarViewState>(() => ({
  mode: 'day',
  scope: 'me',
  dayTime: null,
  focusTime: null,
}));

export function showToday(): void {
  useCalendarViewStore.setState({ dayTime: null, focusTime: getNow() });
}

export function showDay(time: number): void {
  useCalendarViewStore.setState({ mode: 'day', dayTime: time });
}

/** Moves the calendar so that the event is in view. */
export function revealEvent({ start, assigneeId }: Pick<EventValues, 'start' | 'assigneeId'>): void {
  const isOwn = assigneeId === getSession().user.id;
  useCalendarViewStore.setState(({ scope }) => ({ dayTime: start, focusTime: start, scope: isOwn ? scope : 'team' }));
}
