import { type BinLookup, lookUpBin } from '@civic/contract/phone';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useConnection } from '../../session/useSession';

/** Not cached: an old `recentComplaint` would block a report that the server accepts. */
export function useBinQuery(code: string): UseQueryResult<BinLookup> {
  const connection = useConnection();
  return useQuery({ queryKey: ['bin', code], queryFn: () => lookUpBin(connection, code), gcTime: 0 });
}
