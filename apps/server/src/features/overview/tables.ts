import type { OverviewPeriod, PeriodStatistics, TrendBucket } from '@civic/contract';
import type { JSONColumnType, Selectable } from 'kysely';
import type { Group } from './groups';

export interface OverviewTables {
  overviewSnapshots: {
    period: OverviewPeriod;
    /** YYYY-MM-DD. */
    firstDay: string;
    computedAt: Date;
    trend: JSONColumnType<TrendBucket[]>;
    groups: JSONColumnType<(Group & PeriodStatistics)[]>;
  };
}

export type OverviewSnapshot = Selectable<OverviewTables['overviewSnapshots']>;
