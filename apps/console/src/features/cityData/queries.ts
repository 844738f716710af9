import { type CityFilters, type CityRecord, type CityResource, getCityRecord, listCityRecords } from '@civic/contract';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../../services';
import { AREAS_KEY, CATEGORIES_KEY } from '../city/queries';

export const CITY_DATA_QUERY_KEY = 'cityData';

export type RecordListQuery<Row> = UseInfiniteQueryResult<{ records: Row[]; totalCount: number }>;

export function useRecordListQuery<Row extends CityRecord>(
  resource: CityResource<Row, unknown>,
  filters: CityFilters,
): RecordListQuery<Row> {
  const { connection } = useServices();
  return useInfiniteQuery({
    queryKey: [CITY_DATA_QUERY_KEY, resource.path, filters],
    queryFn: ({ pageParam }) => listCityRecords(connection, resource, { ...filters, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({ records: pages.flatMap((page) => page.items), totalCount: pages[0]?.totalCount ?? 0 }),
  });
}

export function useRecordQuery<Row extends CityRecord>(
  resource: CityResource<Row, unknown>,
  id: string,
): UseQueryResult<Row> {
  const { connection } = useServices();
  return useQuery({
    queryKey: [CITY_DATA_QUERY_KEY, resource.path, id],
    queryFn: () => getCityRecord(connection, resource, id),
  });
}

/** The returned function also reloads the areas and categories that the console's other pages have cached. */
export function useRefreshCityData(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const queryKeys = [[CITY_DATA_QUERY_KEY], AREAS_KEY, CATEGORIES_KEY];
  return () => Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
