import type { OpenCounts, Overview, OverviewFigures, OverviewPeriod, overviewSchema } from '@civic/contract';
import { sql } from 'kysely';
import type * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { getGroupKey, type Group, GROUP_COLUMNS, GROUPING_SETS } from './groups';
import { getSnapshot } from './snapshots';

type OfficerRow = Overview['officers'][number];

const EMPTY_FIGURES: OverviewFigures = {
  openCount: 0,
  overdueCount: 0,
  receivedCount: 0,
  fixedOnTimeCount: 0,
  lateCount: 0,
  everResolvedCount: 0,
  reopenedCount: 0,
  resolvedCount: 0,
  medianResolutionMs: null,
  ratingCount: 0,
  averageRating: null,
};

/** Joins the period's stored statistics with the current counts. A group can be absent from either. */
export async function selectOverview(
  dependencies: Dependencies,
  period: OverviewPeriod,
): Promise<z.input<typeof overviewSchema>> {
  const snapshot = await getSnapshot(dependencies, period);
  const openCounts = await countOpenComplaints(dependencies);
  const officialsByUid = await selectOfficialsByUid(dependencies);

  const rowsByKey = new Map<string, Group & OfficerRow>();
  for (const group of [...snapshot.groups, ...openCounts]) {
    const key = getGroupKey(group);
    const row = rowsByKey.get(key) ?? { officer: officialsByUid.get(group.assignedTo) ?? null, ...EMPTY_FIGURES };
    rowsByKey.set(key, Object.assign(row, group));
  }
  const rows = [...rowsByKey.values()];

  return {
    ...snapshot,
    city: rows.find(({ dimension }) => dimension === 'city') ?? EMPTY_FIGURES,
    wards: rows.filter(({ dimension }) => dimension === 'ward'),
    officers: rows.filter(({ dimension }) => dimension === 'officer'),
  };
}

async function selectOfficialsByUid({ database }: Dependencies): Promise<Map<string | null, OfficerRow['officer']>> {
  const officials = await database
    .selectFrom('users')
    .select(['uid', 'name', 'designation', 'active'])
    .where('role', '=', 'official')
    .execute();
  return new Map(officials.map((official) => [official.uid, official]));
}

async function countOpenComplaints({ database, clock }: Dependencies): Promise<(Group & OpenCounts)[]> {
  // The inner query reads one index in its order, and leaves a few hundred rows for the three groupings.
  const { rows } = await sql<Group & OpenCounts>`
    select
      ${GROUP_COLUMNS},
      coalesce(sum(open_count), 0)::integer as open_count,
      coalesce(sum(overdue_count), 0)::integer as overdue_count
    from (
      select ward_no, assigned_to, count(*) as open_count, count(*) filter (where due_order < ${clock.now()}) as overdue_count
      from complaints
      where resolved_at is null
      group by ward_no, assigned_to
    ) as counts
    group by ${GROUPING_SETS}
  `.execute(database);
  return rows;
}
