import {
  CITY_TIME_ZONE,
  formatCityIsoDate,
  type OverviewPeriod,
  type PeriodStatistics,
  type TrendBucket,
} from '@civic/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { type Group, GROUP_COLUMNS, GROUPING_SETS } from './groups';

/** `firstDay` is an expression of the date `today`. */
const PERIODS: Record<OverviewPeriod, { firstDay: RawBuilder<unknown>; bucketLength: string }> = {
  '7days': { firstDay: sql`today - 6`, bucketLength: '1 day' },
  '30days': { firstDay: sql`today - 29`, bucketLength: '1 day' },
  '12weeks': { firstDay: sql`today - (12 * 7 - 1)`, bucketLength: '7 days' },
  '12months': { firstDay: sql`date_trunc('month', today - interval '11 months')`, bucketLength: '1 month' },
};

export async function computeTrend(database: Database, period: OverviewPeriod, now: Date): Promise<TrendBucket[]> {
  const { firstDay, bucketLength } = PERIODS[period];
  const { rows } = await sql<TrendBucket>`
    with buckets as (
      select
        first_day,
        least(first_day + bucket_length - interval '1 day', today) as last_day,
        first_day at time zone ${CITY_TIME_ZONE} as starts_at,
        (first_day + bucket_length) at time zone ${CITY_TIME_ZONE} as ends_at
      from
        (values (${formatCityIsoDate(now)}::date, ${bucketLength}::interval)) as parameters (today, bucket_length),
        generate_series((${firstDay})::timestamp, today::timestamp, bucket_length) as first_day
    )
    select
      to_char(first_day, 'YYYY-MM-DD') as first_day,
      to_char(last_day, 'YYYY-MM-DD') as last_day,
      (select count(*)::integer from complaints where created_at >= starts_at and created_at < ends_at) as received_count,
      (select count(*)::integer from complaints where resolved_at >= starts_at and resolved_at < ends_at) as resolved_count
    from buckets
    order by starts_at
  `.execute(database);
  return rows;
}

/** Returns the city's group, and each group with a complaint that was received or resolved since `startsAt`. */
export async function computeStatistics(
  database: Database,
  startsAt: Date,
  now: Date,
): Promise<(Group & PeriodStatistics)[]> {
  const isReceived = sql`created_at >= ${startsAt}`;
  const isResolved = sql`resolved_at >= ${startsAt}`;
  const isOnTime = sql`resolution_code = 'fixed' and resolved_at <= due_at`;
  const isLate = sql`(resolution_code = 'fixed' and resolved_at > due_at) or (resolved_at is null and due_at < ${now})`;
  const resolutionMs = sql`date_part('epoch', resolved_at - created_at) * 1000`;
  const { rows } = await sql<Group & PeriodStatistics>`
    select
      ${GROUP_COLUMNS},
      count(*) filter (where ${isReceived})::integer as received_count,
      count(*) filter (where ${isReceived} and ${isOnTime})::integer as fixed_on_time_count,
      count(*) filter (where ${isReceived} and (${isLate}))::integer as late_count,
      count(*) filter (where ${isReceived} and (resolved_at is not null or reopen_count > 0))::integer
        as ever_resolved_count,
      count(*) filter (where ${isReceived} and reopen_count > 0)::integer as reopened_count,
      count(*) filter (where ${isResolved})::integer as resolved_count,
      round(percentile_cont(0.5) within group (order by ${resolutionMs}) filter (where ${isResolved}))
        as median_resolution_ms,
      count(rating) filter (where ${isResolved})::integer as rating_count,
      avg(rating) filter (where ${isResolved})::float as average_rating
    from complaints
    where ${isReceived} or ${isResolved}
    group by ${GROUPING_SETS}
  `.execute(database);
  return rows;
}
