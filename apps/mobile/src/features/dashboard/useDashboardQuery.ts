import { type DashboardMetric, getDashboard } from '@civic/contract/phone';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { CITY_QUERY_KEY } from '../../session/queryCache';
import { useConnection } from '../../session/useSession';
import type { RefreshOptions } from '../city/refreshOptions';

export function useDashboardQuery(refreshOptions: RefreshOptions): UseQueryResult<DashboardMetric[]> {
  const connection = useConnection();
  return useQuery({
    ...refreshOptions,
    queryKey: [CITY_QUERY_KEY, 'dashboard'],
    queryFn: async () => (await getDashboard(connection)).items,
  });
}
