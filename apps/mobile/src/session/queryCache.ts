import { hasErrorCode, isTransientError } from '@civic/contract/phone';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, hydrate, type Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type { Storage } from '../device/storage';
import { serializeQueryCache } from './serializeQueryCache';

/**
 * A new value discards the whole cache, which an offline first launch after an update needs.
 * When one response changes shape, give its query a new key instead.
 */
export const CACHE_VERSION = '1';
const DEFAULT_STALE_TIME_MS = 10_000;

/** Queries whose key starts with this hold no personal data, and are kept across sign-in and sign-out. */
export const CITY_QUERY_KEY = 'city';

export interface QueryCache {
  queryClient: QueryClient;
  stopPersisting: () => void;
  /** Stops persisting and deletes the stored copy. */
  destroy: () => Promise<void>;
}

/** Restores the server data that `ownerId` (a uid, or "guest") has cached, and persists each change. */
export async function openQueryCache(storage: Storage, ownerId: string): Promise<QueryCache> {
  const queryClient = createQueryClient();
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: 'queryCache',
    serialize: serializeQueryCache,
    // Unsubscribing does not cancel a throttled write, which would overwrite the cache that is opened next.
    storage: { ...storage, setItem: (key, value) => (isStopped ? undefined : storage.setItem(key, value)) },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    // Another owner's cache is deleted instead of restored.
    buster: `${CACHE_VERSION}:${ownerId}`,
    // Screens label old data with its age.
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isPersistedQuery },
  });
  // The library has deleted an unreadable cache before it rejects. The server has all of its data.
  await restoration.catch(() => undefined);

  function stopPersisting(): void {
    isStopped = true;
    unsubscribe();
  }

  return {
    queryClient,
    stopPersisting,
    async destroy() {
      stopPersisting();
      await persister.removeClient();
    },
  };
}

export function copyCityQueries(source: QueryClient, target: QueryClient): void {
  const options = {
    shouldDehydrateQuery: (query: Query) => query.queryKey[0] === CITY_QUERY_KEY && isPersistedQuery(query),
  };
  hydrate(target, dehydrate(source, options));
}

/** A query opts out with a finite `gcTime` or its own `persister`. One whose refetch failed stays persisted. */
function isPersistedQuery(query: Query): boolean {
  return query.options.gcTime === Infinity && !query.options.persister && query.state.data !== undefined;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: DEFAULT_STALE_TIME_MS,
        // The phone's online state can be wrong, so it triggers refetches and never pauses a request.
        networkMode: 'always',
        refetchOnReconnect: true,
        // A networkError may already have taken the whole request timeout.
        retry: (failureCount, error) =>
          failureCount < 1 && isTransientError(error) && !hasErrorCode(error, 'networkError'),
      },
      // A mutation's variables can include a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
