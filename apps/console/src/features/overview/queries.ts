import { getOverview, type Overview, type OverviewPeriod } from '@civic/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services';

const REFRESH_INTERVAL_MS = 30_000;

export function useOverviewQuery(period: OverviewPeriod): UseQueryResult<Overview> {
  const { connection } = useServices();
  return useQuery({
    queryKey: ['overview', period],
    queryFn: () => getOverview(connection, { period }),
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
