import type { QueryState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import * as z from 'zod';

/** At 3 bytes for a Telugu character, this stays below the 2 MB that Android can read from one entry. */
export const MAX_CACHE_LENGTH = 600_000;
const MAX_CACHED_PAGE_COUNT = 10;

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** Serialises the most recently updated queries that fit in MAX_CACHE_LENGTH characters. */
export function serializeQueryCache(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = client.clientState.queries
    .map((query) => ({ ...query, state: getStorableState(query.state) }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Drops the last error, which JSON cannot represent, and the later pages of a long list. */
function getStorableState(state: QueryState): QueryState {
  const pagedData = pagedDataSchema.safeParse(state.data).data;
  const data = pagedData
    ? {
        pages: pagedData.pages.slice(0, MAX_CACHED_PAGE_COUNT),
        pageParams: pagedData.pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
      }
    : state.data;
  return { ...state, data, status: 'success', error: null, fetchFailureReason: null, fetchFailureCount: 0 };
}
