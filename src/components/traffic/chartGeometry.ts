import { clamp } from 'es-toolkit';

export const CHART_HEIGHT = 120;
/** A day without visitors keeps a visible mark on the baseline. */
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 22;
const MAX_BAR_SHARE_OF_SLOT = 0.64;

/** Lays `values` out as bars of equal slots across `chartWidth`, on a scale from zero to the largest value. */
export function computeBars(values: readonly number[], chartWidth: number) {
  const slotWidth = chartWidth / values.length;
  const width = Math.min(slotWidth * MAX_BAR_SHARE_OF_SLOT, MAX_BAR_WIDTH);
  const maxValue = Math.max(...values, 1);
  return values.map((value, index) => {
    const height = Math.max((value / maxValue) * CHART_HEIGHT, MIN_BAR_HEIGHT);
    return { x: index * slotWidth + (slotWidth - width) / 2, y: CHART_HEIGHT - height, width, height };
  });
}

/** Returns the index of the bar at `fraction` of the chart's width. */
export function findBarIndex(fraction: number, barCount: number): number {
  return clamp(Math.floor(fraction * barCount), 0, barCount - 1);
}
