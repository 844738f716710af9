import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Changes part of a cached response, if there is one. It keeps its age, because the rest is no newer than before. */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  patchData: (data: Data) => Data,
): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data !== undefined)
    queryClient.setQueryData(queryKey, patchData(state.data), { updatedAt: state.dataUpdatedAt });
}
