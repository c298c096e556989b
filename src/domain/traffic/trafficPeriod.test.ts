import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from './trafficDates';
import { summarizePeriod } from './trafficPeriod';

const TODAY = '2027-01-02';

const buildSnapshot = (date: string, changes = {}) => ({ date, visitors: 10, pageViews: 30, topPages: [], ...changes });

test('an unreported date differs from a date without visitors', () => {
  const { days } = summarizePeriod([buildSnapshot(TODAY), buildSnapshot('2026-12-31', { visitors: 0 })], TODAY, 3);
  expect(days).toEqual([
    { date: '2026-12-31', visitors: 0 },
    { date: '2027-01-01', visitors: null },
    { date: TODAY, visitors: 10 },
  ]);
});

test('pages are ranked by their views over the period alone', () => {
  const snapshots = [
    buildSnapshot(TODAY, {
      topPages: [
        { path: '/desks', views: 9 },
        { path: '/chairs', views: 5 },
      ],
    }),
    buildSnapshot('2027-01-01', { topPages: [{ path: '/chairs', views: 7 }] }),
    buildSnapshot('2026-12-26', { topPages: [{ path: '/desks', views: 500 }] }),
  ];
  expect(summarizePeriod(snapshots, TODAY, 7).topPages).toEqual([
    { path: '/chairs', views: 12 },
    { path: '/desks', views: 9 },
  ]);
});

test.each(['__proto__', 'constructor'])('the path %s is ranked like any other', (path) => {
  const topPages = [{ path, views: 3 }];
  expect(summarizePeriod([buildSnapshot(TODAY, { topPages })], TODAY, 7).topPages).toEqual(topPages);
});

test('the total equals the sum of the charted days', () => {
  const reports = fc.uniqueArray(fc.record({ offset: fc.integer({ min: -40, max: 1 }), visitors: fc.nat() }), {
    selector: ({ offset }) => offset,
  });
  fc.assert(
    fc.property(reports, fc.constantFrom(7, 30), (rows, dayCount) => {
      const snapshots = rows.map(({ offset, visitors }) => buildSnapshot(addDays(TODAY, offset), { visitors }));
      const period = summarizePeriod(snapshots, TODAY, dayCount);
      expect(period.visitors).toBe(sumBy(period.days, ({ visitors }) => visitors ?? 0));
    }),
  );
});
