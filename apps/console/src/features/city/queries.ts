import {
  type Area,
  type Category,
  type CityConfig,
  type Connection,
  getCityConfig,
  getWardBoundaries,
  listAreas,
  listCategories,
  type WardBoundaries,
  type WardOutline,
} from '@civic/contract';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services';

/** Another official may add a category or change its department, which decides the suggested officer. */
const REFRESH_INTERVAL_MS = 120_000;
const RETRY_INTERVAL_MS = 5_000;

export const AREAS_KEY = ['city', 'areas'];
export const CATEGORIES_KEY = ['city', 'categories'];
const CONFIG_KEY = ['city', 'config'];
const WARD_BOUNDARIES_KEY = ['city', 'wardBoundaries'];

/** Pages stay usable without reference data, so a failed request is repeated in the background. */
function useReferenceData<Data>(
  queryKey: QueryKey,
  fetchData: (connection: Connection) => Promise<Data>,
): Data | undefined {
  const { connection } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => fetchData(connection),
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS),
  }).data;
}

export function useCityConfig(): CityConfig | undefined {
  return useReferenceData(CONFIG_KEY, getCityConfig);
}

export function useAreas(): Area[] {
  return useReferenceData(AREAS_KEY, listAreas)?.items ?? [];
}

export function useWards(): WardOutline[] {
  return useReferenceData(WARD_BOUNDARIES_KEY, getWardBoundaries)?.wards ?? [];
}

/** Returns every ward that has an area or a boundary, in order. */
export function useWardOptions(): { value: number; label: string }[] {
  const wardNos = new Set([...useAreas(), ...useWards()].map(({ wardNo }) => wardNo));
  return [...wardNos].sort((a, b) => a - b).map((wardNo) => ({ value: wardNo, label: `Ward ${wardNo}` }));
}

/** Shares the cache of `useWards`, but loads again on mount and exposes failures. */
export function useWardBoundariesQuery(): UseQueryResult<WardBoundaries> {
  const { connection } = useServices();
  return useQuery({ queryKey: WARD_BOUNDARIES_KEY, queryFn: () => getWardBoundaries(connection) });
}

export function useCategories(): Category[] {
  return useReferenceData(CATEGORIES_KEY, listCategories)?.items ?? [];
}

export function useCategoryName(categoryCode: string): string {
  return useCategories().find(({ code }) => code === categoryCode)?.name ?? 'Complaint';
}
