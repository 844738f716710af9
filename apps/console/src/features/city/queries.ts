import {
  type Area,
  type Category,
  type CityConfig,
  type Connection,
  getCityConfig,
  listAreas,
  listCategories,
} from '@civic/contract';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services';

const STALE_TIME_MS = 3_600_000;
const RETRY_INTERVAL_MS = 5_000;

/** Pages stay usable without reference data, so a failed request is repeated in the background. */
function useReferenceData<Data>(name: string, fetchData: (connection: Connection) => Promise<Data>): Data | undefined {
  const { connection } = useServices();
  return useQuery({
    queryKey: ['city', name],
    queryFn: () => fetchData(connection),
    staleTime: STALE_TIME_MS,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  }).data;
}

export function useCityConfig(): CityConfig | undefined {
  return useReferenceData('config', getCityConfig);
}

export function useAreas(): Area[] {
  return useReferenceData('areas', listAreas)?.items ?? [];
}

export function useCategories(): Category[] {
  return useReferenceData('categories', listCategories)?.items ?? [];
}

export function useCategoryName(categoryCode: string): string {
  return useCategories().find(({ code }) => code === categoryCode)?.name ?? 'Complaint';
}
