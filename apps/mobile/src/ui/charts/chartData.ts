import type { ColorName } from '@civic/theme';

const MAX_TICK_INTERVAL_COUNT = 4;

const numberFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 1 });

export interface ChartPoint {
  label: string;
  /** A shorter `label` for an axis. */
  axisLabel?: string;
  /** Null leaves a gap. */
  value: number | null;
  /** `value` with its unit. */
  valueText: string;
  /** Replaces the colour of a RowChart for this point. */
  color?: ColorName;
}

/** Uses Indian digit grouping: "1,12,400" or "48.2". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns the value of a full-length bar. It is at least 1, so that all-zero data has a scale. */
export function getScaleMaximum(points: readonly ChartPoint[]): number {
  return Math.max(1, ...points.map(({ value }) => value ?? 0));
}

/** Returns round whole-number `ticks` from 0 to `maxValue`, which covers every point. */
export function buildValueAxis(points: readonly ChartPoint[]): { ticks: number[]; maxValue: number } {
  const largestValue = getScaleMaximum(points);
  const minStep = Math.max(1, largestValue / MAX_TICK_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 3, 4, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const intervalCount = Math.ceil(largestValue / step);
  return {
    ticks: Array.from({ length: intervalCount + 1 }, (_tick, index) => index * step),
    maxValue: intervalCount * step,
  };
}
