import type { Connection } from '@civic/contract';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../services';
import { WARD_BOUNDARIES_QUERY_KEY } from '../city/queries';

/** Changes the boundaries, and then loads them again for every map. */
export function useBoundariesMutation<Result, Request>(
  sendRequest: (connection: Connection, request: Request) => Promise<Result>,
): UseMutationResult<Result, Error, Request> {
  const { connection } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => sendRequest(connection, request),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: WARD_BOUNDARIES_QUERY_KEY }),
  });
}
