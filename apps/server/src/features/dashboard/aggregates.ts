import {
  CITY_TIME_ZONE,
  findNearestArea,
  GRIEVANCE_OUTCOMES,
  GRIEVANCE_WINDOW_DAYS,
  type MetricSeries,
  RATING_VALUES,
} from '@civic/contract';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { selectAreas } from '../city/queries';
import { selectActivePois } from '../pois/queries';
import { buildCountedFeedbackQuery } from '../toilets/queries';

const ENVIRONMENT_DAY_COUNT = 14;

/** Requests for new works have no due time, and are not counted. */
export async function countGrievanceOutcomes({ database, clock }: Dependencies): Promise<MetricSeries> {
  const outcome = sql<string>`
    case
      when resolved_at is null and due_at < ${clock.now()} then 'overdue'
      when resolved_at is null then 'open'
      when resolution_code = 'fixed' and resolved_at <= due_at then 'fixedOnTime'
      when resolution_code = 'fixed' then 'fixedLate'
      else 'notFixed'
    end
  `;
  const counts = await database
    .selectFrom('complaints')
    .select([outcome.as('label'), sql<number>`count(*)::integer`.as('value')])
    .where('dueAt', 'is not', null)
    .where('createdAt', '>', subHours(clock.now(), GRIEVANCE_WINDOW_DAYS * 24))
    .groupBy('label')
    .execute();
  return completeSeries(GRIEVANCE_OUTCOMES, counts);
}

export async function countToiletRatings(dependencies: Dependencies): Promise<MetricSeries> {
  const counts = await buildCountedFeedbackQuery(dependencies)
    .select([sql<string>`rating::text`.as('label'), sql<number>`count(*)::integer`.as('value')])
    .groupBy('rating')
    .execute();
  return completeSeries(RATING_VALUES.map(String).reverse(), counts);
}

/** Averages each sensor's day first, so that a sensor that reports more often has no more weight. */
export async function computeDailyAqi({ database, clock }: Dependencies): Promise<MetricSeries> {
  const timeOnFirstDay = subHours(clock.now(), (ENVIRONMENT_DAY_COUNT - 1) * 24);
  const { rows } = await sql<MetricSeries[number]>`
    with sensor_days as (
      select to_char(read_at at time zone ${CITY_TIME_ZONE}, 'YYYY-MM-DD') as label, avg(aqi) as aqi
      from sensor_readings
      where read_at >= date_trunc('day', ${timeOnFirstDay}::timestamptz, ${CITY_TIME_ZONE})
      group by label, sensor_id
    )
    select label, round(avg(aqi))::integer as value from sensor_days group by label order by label
  `.execute(database);
  return rows;
}

export async function countHotspotsByArea({ database }: Dependencies): Promise<MetricSeries> {
  const areas = await selectAreas(database);
  const countsByLabel = new Map<string, number>();
  for (const hotspot of await selectActivePois(database, 'wifi')) {
    const label = findNearestArea(areas, hotspot)?.id ?? 'outsideCity';
    countsByLabel.set(label, (countsByLabel.get(label) ?? 0) + 1);
  }
  return [...countsByLabel]
    .map(([label, value]) => ({ label, value }))
    .sort((first, second) => second.value - first.value || first.label.localeCompare(second.label));
}

/** Orders `counts` by `labels`, with 0 for each missing label. Empty `counts` stay empty, which means no data. */
function completeSeries(labels: readonly string[], counts: MetricSeries): MetricSeries {
  if (counts.length === 0) return [];
  return labels.map((label) => counts.find((count) => count.label === label) ?? { label, value: 0 });
}
