import { type BinOfficer, type Coordinates, geocodePosition, listBinOfficers } from '@civic/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../../services';
import { CITY_DATA_QUERY_KEY } from '../queries';

export function useBinOfficersQuery(): UseQueryResult<BinOfficer[]> {
  const { connection } = useServices();
  return useQuery({
    queryKey: [CITY_DATA_QUERY_KEY, 'binOfficers'],
    queryFn: async () => (await listBinOfficers(connection)).items,
  });
}

export function useSuggestedWardQuery(position: Coordinates | undefined): UseQueryResult<number | null> {
  const { connection } = useServices();
  return useQuery({
    queryKey: ['geocode', position],
    queryFn: position ? () => geocodePosition(connection, position) : skipToken,
    select: ({ wardNo }) => wardNo,
  });
}
