import { DEFAULT_OVERVIEW_PERIOD, overviewPeriodSchema } from '@civic/contract';
import { useSearchParams } from 'react-router';
import * as z from 'zod';
import { figureNameSchema } from './figures';

const optionsSchema = z.object({
  period: overviewPeriodSchema.catch(DEFAULT_OVERVIEW_PERIOD),
  trend: z.enum(['chart', 'table']).catch('chart'),
  groupBy: z.enum(['ward', 'officer']).catch('ward'),
  sort: z.enum(['name', ...figureNameSchema.options]).catch('overdue'),
  order: z.enum(['ascending', 'descending']).catch('descending'),
});

export type OverviewOptions = z.infer<typeof optionsSchema>;

interface OverviewOptionsState {
  options: OverviewOptions;
  /** Returns the page's query string with `changes` applied. */
  formatOptions: (changes: Partial<OverviewOptions>) => string;
  setOptions: (changes: Partial<OverviewOptions>) => void;
}

/** Keeps the options in the URL. An invalid parameter is ignored. */
export function useOverviewOptions(): OverviewOptionsState {
  const [searchParams, setSearchParams] = useSearchParams();
  const parameters = Object.fromEntries(searchParams);

  function formatOptions(changes: Partial<OverviewOptions>): string {
    return new URLSearchParams({ ...parameters, ...changes }).toString();
  }

  return {
    options: optionsSchema.parse(parameters),
    formatOptions,
    setOptions: (changes) => setSearchParams(formatOptions(changes), { replace: true }),
  };
}
