import { cityFiltersSchema, type CityFilters } from '@civic/contract';
import { useUrlFilters, type UrlFilters } from '../../../ui/useUrlFilters';

/** The kind of place is part of the path. */
const filtersSchema = cityFiltersSchema.omit({ kind: true });

export function useCityFilters(): UrlFilters<Omit<CityFilters, 'kind'>> {
  return useUrlFilters(filtersSchema);
}
