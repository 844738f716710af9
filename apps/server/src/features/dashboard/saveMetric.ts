import type { MetricKey, MetricSeries } from '@civic/contract';
import type { Dependencies } from '../../dependencies';

/** Replaces the series of the metric `key`. */
export async function saveMetric(
  { database, clock }: Dependencies,
  key: MetricKey,
  series: MetricSeries,
): Promise<void> {
  const columns = { series: JSON.stringify(series), updatedAt: clock.now() };
  await database
    .insertInto('dashboardMetrics')
    .values({ key, ...columns })
    .onConflict((conflict) => conflict.column('key').doUpdateSet(columns))
    .execute();
}
