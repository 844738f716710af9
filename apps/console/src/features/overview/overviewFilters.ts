import { DEFAULT_OVERVIEW_PERIOD, overviewPeriodSchema } from '@civic/contract';
import * as z from 'zod';
import { useUrlFilters, type UrlFilters } from '../../ui/useUrlFilters';
import { figureNameSchema } from './figures';

const filtersSchema = z.object({
  period: overviewPeriodSchema.default(DEFAULT_OVERVIEW_PERIOD),
  trend: z.enum(['chart', 'table']).default('chart'),
  groupBy: z.enum(['ward', 'officer']).default('ward'),
  sort: z.enum(['name', ...figureNameSchema.options]).default('overdue'),
  order: z.enum(['ascending', 'descending']).default('descending'),
});

export type OverviewFilters = z.infer<typeof filtersSchema>;

export function useOverviewFilters(): UrlFilters<OverviewFilters> {
  return useUrlFilters(filtersSchema);
}
