import { range } from 'es-toolkit';
import moment from 'moment';

// Days are those of the phone's time zone. One can last 23 or 25 hours, so days are never added as milliseconds.

export const MINUTES_PER_DAY = 24 * 60;
export const SLOT_MINUTES = 30;

/** Epoch milliseconds. `end` is exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

/** Wall-clock minutes since midnight. */
export interface DaySpan {
  startMinute: number;
  endMinute: number;
}

export function addDays(time: number, dayCount: number): number {
  return moment(time).add(dayCount, 'days').valueOf();
}

export function getDayRange(time: number): TimeRange {
  return { start: moment(time).startOf('day').valueOf(), end: moment(time).endOf('day').valueOf() + 1 };
}

/** The week starts on Monday in all three languages. */
export function getWeekRange(time: number): TimeRange {
  return { start: moment(time).startOf('isoWeek').valueOf(), end: moment(time).endOf('isoWeek').valueOf() + 1 };
}

export function listWeekDays(time: number): TimeRange[] {
  const { start } = getWeekRange(time);
  return range(7).map((dayIndex) => getDayRange(addDays(start, dayIndex)));
}

export function containsTime({ start, end }: TimeRange, time: number): boolean {
  return start <= time && time < end;
}

export function overlapsRange(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.end && second.start < first.end;
}

export function getMinuteOfDay(time: number): number {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}

/** Returns the time at which the clock shows `minute` on the day of `dayTime`. */
export function getTimeAtMinute(dayTime: number, minute: number): number {
  return new Date(dayTime).setHours(0, minute, 0, 0);
}

/** Returns the part of `timeRange` that falls on `day`, which it must overlap. */
export function getDaySpan(timeRange: TimeRange, day: TimeRange): DaySpan {
  const startMinute = timeRange.start < day.start ? 0 : getMinuteOfDay(timeRange.start);
  const endMinute = timeRange.end >= day.end ? MINUTES_PER_DAY : getMinuteOfDay(timeRange.end);
  // When the clocks go back, the end can read earlier than the start.
  return { startMinute, endMinute: Math.max(startMinute, endMinute) };
}

const WORKDAY_START_MINUTE = 9 * 60;

/** Returns the start that a new event on `day` is given: the next slot today, and the morning otherwise. */
export function getDefaultEventStart(day: TimeRange, now: number): number {
  const nextSlotMinute = Math.ceil((getMinuteOfDay(now) + 1) / SLOT_MINUTES) * SLOT_MINUTES;
  return getTimeAtMinute(day.start, containsTime(day, now) ? nextSlotMinute : WORKDAY_START_MINUTE);
}
