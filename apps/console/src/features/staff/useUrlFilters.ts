import { type NavigateOptions, useSearchParams } from 'react-router';
import type * as z from 'zod';

type FilterValues = Record<string, string | number | undefined>;

export interface UrlFilters<Filters> {
  filters: Filters;
  setFilters: (filters: Filters, options?: NavigateOptions) => void;
}

export function formatUrlFilters(filters: FilterValues): string {
  const pairs = Object.entries(filters).flatMap(([name, value]) => (value ? [[name, String(value)]] : []));
  return new URLSearchParams(pairs).toString();
}

/** Keeps the optional fields of `schema` in the URL. An invalid parameter is ignored. */
export function useUrlFilters<Filters extends FilterValues>(schema: z.ZodType<Filters>): UrlFilters<Filters> {
  const [searchParams, setSearchParams] = useSearchParams();
  const validPairs = [...searchParams].filter(([name, value]) => schema.safeParse({ [name]: value }).success);
  return {
    filters: schema.parse(Object.fromEntries(validPairs)),
    setFilters: (filters, options) => setSearchParams(formatUrlFilters(filters), options),
  };
}
