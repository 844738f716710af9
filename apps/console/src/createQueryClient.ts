import { hasErrorCode, isTransientError } from '@civic/contract';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { reloadSession } from './features/session/queries';

const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error): void {
        // A revoked permission must take its page, and the data on it, off the screen.
        if (hasErrorCode(error, 'forbidden')) void reloadSession(queryClient);
      },
    }),
    // The default networkMode pauses requests while the browser is offline, so their failure would never be shown.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // A mutation's variables can hold a password, so they are dropped when its form unmounts.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
