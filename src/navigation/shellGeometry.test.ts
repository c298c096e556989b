import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeShellGeometry, RAIL_WIDTH } from './shellGeometry';

const NO_INSETS = { left: 0, right: 0 };

test.each([
  ['a phone', 390, 844, 'bottom', false],
  ['a small phone in landscape', 667, 375, 'rail', false],
  ['a small tablet', 600, 960, 'floating', false],
  ['a tablet', 820, 1180, 'floating', true],
  ['a tablet in landscape', 1180, 820, 'floating', true],
])('%s (%i x %i) gets %s navigation', (_, width, height, navigation, isSplit) => {
  expect(computeShellGeometry({ width, height }, NO_INSETS)).toMatchObject({ navigation, isSplit });
});

test('side insets count against the width needed for a split', () => {
  expect(computeShellGeometry({ width: 844, height: 390 }, { left: 47, right: 47 }).isSplit).toBe(false);
});

test('a detail pane is never narrower than its list', () => {
  const sideArbitrary = fc.integer({ min: 280, max: 2800 });
  fc.assert(
    fc.property(sideArbitrary, sideArbitrary, (width, height) => {
      const { isSplit, listPaneWidth, navigation } = computeShellGeometry({ width, height }, NO_INSETS);
      fc.pre(isSplit);
      expect(width - (navigation === 'rail' ? RAIL_WIDTH : 0) - listPaneWidth).toBeGreaterThanOrEqual(listPaneWidth);
    }),
  );
});
