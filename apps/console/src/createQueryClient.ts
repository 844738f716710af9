import { isTransientError } from '@civic/contract';
import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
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
}
