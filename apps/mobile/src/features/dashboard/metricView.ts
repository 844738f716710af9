import type { Area, Language, MetricKey } from '@civic/contract/phone';
import type { ColorName } from '@civic/theme';
import type { TFunction } from 'i18next';
import type { ChartPoint } from '../../ui/charts/chartData';

export const METRIC_COLORS: Record<MetricKey, ColorName> = {
  revenue: 'primary',
  grievances: 'success',
  toiletFeedback: 'rating',
  environment: 'info',
  wifi: 'primary',
  streetLighting: 'accent',
};

/** A metric in the app's language, for its card and its detail screen. */
export interface MetricView {
  /** Example: "87%". */
  figure: string;
  /** Example: "on time". */
  qualifier: string;
  /** From 0 to 1, if `figure` is a percentage. */
  fraction?: number;
  /** Shown beside the card's ring. */
  note?: string;
  /** The comparison with the previous period. */
  change?: { isIncrease: boolean; text: string };
  unitLabel: string;
  points: ChartPoint[];
}

export interface MetricContext {
  t: TFunction;
  language: Language;
  now: Date;
  areas: readonly Area[];
}
