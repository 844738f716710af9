import { useSearchParams } from 'react-router';
import type * as z from 'zod';

type FilterValues = Record<string, string | number | undefined>;

export interface UrlFilters<Filters> {
  filters: Filters;
  /** Returns the query string with `changes` applied. An empty value removes its parameter. */
  formatChanges: (changes: Partial<Filters>) => string;
  changeFilters: (changes: Partial<Filters>) => void;
  /** Removes every parameter except `keptFilters`. */
  resetFilters: (keptFilters?: Partial<Filters>) => void;
}

export function formatUrlFilters(filters: FilterValues): string {
  const pairs = Object.entries(filters).flatMap(([name, value]) => (value ? [[name, String(value)]] : []));
  return new URLSearchParams(pairs).toString();
}

/** Keeps the fields of `schema`, none of which may be required, in the URL. An invalid parameter is ignored. */
export function useUrlFilters<Filters extends FilterValues>(schema: z.ZodType<Filters>): UrlFilters<Filters> {
  const [searchParams, setSearchParams] = useSearchParams();
  const validParameters = Object.fromEntries(
    [...searchParams].filter(([name, value]) => schema.safeParse({ [name]: value }).success),
  );

  function formatChanges(changes: Partial<Filters>): string {
    return formatUrlFilters({ ...validParameters, ...changes });
  }

  return {
    filters: schema.parse(validParameters),
    formatChanges,
    changeFilters(changes) {
      // Each pause in typing would otherwise add a history entry.
      setSearchParams(formatChanges(changes), { replace: 'search' in changes && searchParams.has('search') });
    },
    resetFilters: (keptFilters = {}) => setSearchParams(formatUrlFilters(keptFilters)),
  };
}
