import type { MetricKey, MetricSeries } from '@civic/contract';
import type { JSONColumnType } from 'kysely';

export interface DashboardTables {
  dashboardMetrics: { key: MetricKey; series: JSONColumnType<MetricSeries>; updatedAt: Date };
}
