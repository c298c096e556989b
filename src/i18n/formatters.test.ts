import { expect, test, vi } from 'vitest';
import { createFormatters, formatTimer } from './formatters';

vi.setSystemTime(new Date(2027, 0, 7, 14, 32));

test.each([
  ['en', new Date(2027, 0, 5), 'Tue 5 Jan'],
  ['tr', new Date(2027, 0, 5), '5 Oca Sal'],
  ['fr', new Date(2026, 11, 28), 'lun. 28 déc. 2026'],
  ['fr', new Date(2027, 0, 6, 23, 59), 'Hier'],
  ['tr', new Date(2027, 0, 8, 0, 1), 'Yarın'],
])('%s formats the day of %s as %j', (language, date, expected) => {
  expect(createFormatters(language).formatRelativeDay(date.getTime())).toBe(expected);
});

test.each([
  ['en', '213600.00', '₺213,600'],
  ['tr', '1250.50', '₺1.250,50'],
  ['fr', '1250.50', '1\u202f250,50\u00a0₺'],
  ['en', '999999999999.99', '₺999,999,999,999.99'],
])('%s formats %s lira as %s', (language, amount, expected) => {
  expect(createFormatters(language).formatMoney(amount, 'TRY')).toBe(expected);
});

test.each([
  [-500, '00:00'],
  [167_900, '02:47'],
  [3_767_000, '1:02:47'],
])('a timer shows %i ms as %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});
