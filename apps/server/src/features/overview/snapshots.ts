import { type OverviewPeriod, parseCityIsoDate } from '@civic/contract';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { computeStatistics, computeTrend } from './statistics';
import type { OverviewSnapshot } from './tables';

type SnapshotDependencies = Pick<Dependencies, 'database' | 'clock'>;

/** Computes the snapshot itself only before the job's first run. */
export async function getSnapshot(
  dependencies: SnapshotDependencies,
  period: OverviewPeriod,
): Promise<OverviewSnapshot> {
  const query = dependencies.database.selectFrom('overviewSnapshots').selectAll().where('period', '=', period);
  return (await query.executeTakeFirst()) ?? refreshSnapshot(dependencies, period);
}

export async function refreshSnapshot(
  dependencies: SnapshotDependencies,
  period: OverviewPeriod,
): Promise<OverviewSnapshot> {
  const snapshot = await computeSnapshot(dependencies, period);
  const columns = { ...snapshot, trend: JSON.stringify(snapshot.trend), groups: JSON.stringify(snapshot.groups) };
  await dependencies.database
    .insertInto('overviewSnapshots')
    .values(columns)
    .onConflict((conflict) => conflict.column('period').doUpdateSet(columns))
    .execute();
  return snapshot;
}

function computeSnapshot({ database, clock }: SnapshotDependencies, period: OverviewPeriod): Promise<OverviewSnapshot> {
  const computedAt = clock.now();
  // Both queries see the same rows, so the trend adds up to the city's counts.
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      // The planner expects 1,000 buckets, and compiling for that estimate takes longer than the queries.
      await sql`set local jit = off`.execute(transaction);
      const trend = await computeTrend(transaction, period, computedAt);
      const firstDay = trend[0]?.firstDay;
      if (firstDay === undefined) throw new Error(`Period has no bucket: period=${period}`);
      const groups = await computeStatistics(transaction, parseCityIsoDate(firstDay), computedAt);
      return { period, firstDay, computedAt, trend, groups };
    });
}
