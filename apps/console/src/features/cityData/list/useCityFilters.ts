import { type CityFilters, cityFiltersSchema } from '@civic/contract';
import { useSearchParams } from 'react-router';

interface CityFiltersState {
  filters: CityFilters;
  setFilter: <Name extends keyof CityFilters>(name: Name, value: CityFilters[Name]) => void;
  clearFilters: () => void;
}

/** Keeps the filters in the URL. An invalid parameter is ignored. */
export function useCityFilters(): CityFiltersState {
  const [searchParams, setSearchParams] = useSearchParams();
  const { shape } = cityFiltersSchema;

  return {
    filters: {
      search: shape.search.safeParse(searchParams.get('search')).data,
      status: shape.status.safeParse(searchParams.get('status')).data,
      wardNo: shape.wardNo.safeParse(searchParams.get('wardNo')).data,
      officerUid: shape.officerUid.safeParse(searchParams.get('officerUid')).data,
    },
    setFilter(name, value) {
      const nextParams = new URLSearchParams(searchParams);
      if (value) nextParams.set(name, String(value));
      else nextParams.delete(name);
      // Each pause in typing would otherwise add a history entry.
      setSearchParams(nextParams, { replace: name === 'search' && searchParams.has('search') });
    },
    clearFilters: () => setSearchParams({}),
  };
}
