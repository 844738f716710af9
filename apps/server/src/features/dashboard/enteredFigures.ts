import type { LightingInput, MetricKey, MetricSeries, RevenueInput } from '@civic/contract';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { saveMetric } from './saveMetric';

/** Oldest first. */
export async function selectRevenue(database: Database): Promise<RevenueInput[]> {
  return (await selectSeries(database, 'revenue')).map(({ label, value }) => ({ month: label, amount: value }));
}

/** Replaces every month. The caller must have held the lock of `lockCityData` since it called `selectRevenue`. */
export function saveRevenue(dependencies: Dependencies, figures: RevenueInput[]): Promise<void> {
  const series = figures.map(({ month, amount }) => ({ label: month, value: amount }));
  series.sort((first, second) => first.label.localeCompare(second.label));
  return saveMetric(dependencies, 'revenue', series);
}

export async function selectLighting(database: Database): Promise<LightingInput | null> {
  const series = await selectSeries(database, 'streetLighting');
  const getCount = (state: string): number => series.find(({ label }) => label === state)?.value ?? 0;
  return series.length === 0 ? null : { working: getCount('working'), faulty: getCount('faulty') };
}

export function saveLighting(dependencies: Dependencies, { working, faulty }: LightingInput): Promise<void> {
  return saveMetric(dependencies, 'streetLighting', [
    { label: 'working', value: working },
    { label: 'faulty', value: faulty },
  ]);
}

async function selectSeries(database: Database, key: MetricKey): Promise<MetricSeries> {
  const row = await database.selectFrom('dashboardMetrics').select('series').where('key', '=', key).executeTakeFirst();
  return row?.series ?? [];
}
