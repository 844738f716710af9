import {
  type Area,
  type Category,
  type CityConfig,
  DEFAULT_CITY_CONFIG,
  getCityConfig,
  listAreas,
  listCategories,
} from '@civic/contract/phone';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { CITY_QUERY_KEY } from '../../session/queryCache';
import { useConnection } from '../../session/useSession';

const CITY_QUERY_OPTIONS = { staleTime: millisecondsInHour };

/** Returns the built-in defaults until the server's configuration has loaded once. */
export function useCityConfig(): typeof DEFAULT_CITY_CONFIG & Partial<CityConfig> {
  const connection = useConnection();
  const { data } = useQuery({
    ...CITY_QUERY_OPTIONS,
    queryKey: [CITY_QUERY_KEY, 'config'],
    queryFn: () => getCityConfig(connection),
  });
  return data ?? DEFAULT_CITY_CONFIG;
}

export function useAreasQuery(): UseQueryResult<Area[]> {
  const connection = useConnection();
  return useQuery({
    ...CITY_QUERY_OPTIONS,
    queryKey: [CITY_QUERY_KEY, 'areas'],
    queryFn: async () => (await listAreas(connection)).items,
  });
}

export function useCategoriesQuery(): UseQueryResult<Category[]> {
  const connection = useConnection();
  return useQuery({
    ...CITY_QUERY_OPTIONS,
    queryKey: [CITY_QUERY_KEY, 'categories'],
    queryFn: async () => (await listCategories(connection)).items,
  });
}

export function useArea(areaId: string | null): Area | undefined {
  return useAreasQuery().data?.find(({ id }) => id === areaId);
}
