import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CHART_HEIGHT, computeBars, findBarIndex } from './chartGeometry';

const valuesArbitrary = fc.array(fc.nat(), { minLength: 1, maxLength: 30 });
const widthArbitrary = fc.integer({ min: 200, max: 800 });

test('bar heights are proportional to their values', () => {
  expect(computeBars([50, 100], 300).map(({ height }) => height)).toEqual([CHART_HEIGHT / 2, CHART_HEIGHT]);
});

test('every bar is visible and inside the chart', () => {
  fc.assert(
    fc.property(valuesArbitrary, widthArbitrary, (values, chartWidth) =>
      computeBars(values, chartWidth).every(
        ({ x, y, width, height }) => x >= 0 && x + width <= chartWidth && y >= 0 && height > 0,
      ),
    ),
    { examples: [[[0, 0], 300]] },
  );
});

test('a touch on the center of a bar selects that bar', () => {
  fc.assert(
    fc.property(valuesArbitrary, widthArbitrary, (values, chartWidth) =>
      computeBars(values, chartWidth).every(
        ({ x, width }, index) => findBarIndex((x + width / 2) / chartWidth, values.length) === index,
      ),
    ),
  );
});

test('the right edge selects the last bar', () => {
  expect(findBarIndex(1, 7)).toBe(6);
});
