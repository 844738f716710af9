import * as z from 'zod';
import { createPageSchema } from '../http/pagination';
import { timestampSchema } from '../validation/primitives';

export const GRIEVANCE_WINDOW_DAYS = 90;
/** The dashboard holds the latest months of revenue, as many as a phone's bar chart can label. */
export const DASHBOARD_REVENUE_MONTH_COUNT = 12;

export const METRIC_KEYS = [
  'revenue',
  'grievances',
  'toiletFeedback',
  'environment',
  'wifi',
  'streetLighting',
] as const;

/** `open` is not yet due. `notFixed` is resolved with a code other than `fixed`. */
export const GRIEVANCE_OUTCOMES = ['fixedOnTime', 'fixedLate', 'open', 'overdue', 'notFixed'] as const;

/**
 * - revenue: rupees by month ("2026-12"), oldest first
 * - grievances: complaints by GRIEVANCE_OUTCOMES
 * - toiletFeedback: ratings by star count, from "5" to "1"
 * - environment: mean AQI by day ("2027-01-08"), oldest first
 * - wifi: hotspots by area `id` or "outsideCity", largest first
 * - streetLighting: lights that are "working" and "faulty"
 */
const metricSeriesSchema = z.array(z.object({ label: z.string(), value: z.number() }));

const dashboardMetricSchema = z.object({
  key: z.enum(METRIC_KEYS),
  /** Empty if there is no data. */
  series: metricSeriesSchema,
  /** Null if the metric has never been computed or entered. */
  updatedAt: timestampSchema.nullable(),
});

export const dashboardSchema = createPageSchema(dashboardMetricSchema);

export type MetricKey = (typeof METRIC_KEYS)[number];
export type MetricSeries = z.infer<typeof metricSeriesSchema>;
export type DashboardMetric = z.infer<typeof dashboardMetricSchema>;
