import * as z from 'zod';
import { timestampSchema } from '../validation/primitives';

/** Each period ends with the city's current day. */
export const overviewPeriodSchema = z.enum(['7days', '30days', '12weeks', '12months']);

export const DEFAULT_OVERVIEW_PERIOD = '30days';

export const overviewQuerySchema = z.object({ period: overviewPeriodSchema.default(DEFAULT_OVERVIEW_PERIOD) });

/** Counted for each request, so they equal the queue's views of the same names. */
const openCountsSchema = z.object({ openCount: z.number(), overdueCount: z.number() });

/** As at `computedAt`. */
const periodStatisticsSchema = z.object({
  // These five count the complaints that were received in the period.
  receivedCount: z.number(),
  fixedOnTimeCount: z.number(),
  /** Fixed after the due time, or still open after it. */
  lateCount: z.number(),
  everResolvedCount: z.number(),
  reopenedCount: z.number(),
  // These four describe the complaints whose latest resolution is in the period.
  resolvedCount: z.number(),
  medianResolutionMs: z.number().nullable(),
  ratingCount: z.number(),
  averageRating: z.number().nullable(),
});

const figuresSchema = openCountsSchema.extend(periodStatisticsSchema.shape);

/** A day, a week or a month. Both days belong to it. */
const trendBucketSchema = z.object({
  firstDay: z.iso.date(),
  lastDay: z.iso.date(),
  receivedCount: z.number(),
  resolvedCount: z.number(),
});

const officerSchema = z.object({
  uid: z.string(),
  name: z.string(),
  designation: z.string().nullable(),
  active: z.boolean(),
});

export const overviewSchema = z.object({
  period: overviewPeriodSchema,
  firstDay: z.iso.date(),
  computedAt: timestampSchema,
  city: figuresSchema,
  /** Oldest first. */
  trend: z.array(trendBucketSchema),
  /** `wardNo` is null for the complaints outside the city. */
  wards: z.array(figuresSchema.extend({ wardNo: z.number().nullable() })),
  /** `officer` is null for the unassigned complaints. */
  officers: z.array(figuresSchema.extend({ officer: officerSchema.nullable() })),
});

export type OverviewPeriod = z.infer<typeof overviewPeriodSchema>;
export type OverviewQuery = z.infer<typeof overviewQuerySchema>;
export type OpenCounts = z.infer<typeof openCountsSchema>;
export type PeriodStatistics = z.infer<typeof periodStatisticsSchema>;
export type OverviewFigures = z.infer<typeof figuresSchema>;
export type TrendBucket = z.infer<typeof trendBucketSchema>;
export type Overview = z.infer<typeof overviewSchema>;
