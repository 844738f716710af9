import { getPoiCatalog, type Poi, type PoiCatalog, type PoiKind } from '@civic/contract/phone';
import { queryOptions, useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useDatasetPersister } from '../../session/useDatasetPersister';
import { useConnection } from '../../session/useSession';
import type { QueryStatus } from '../../ui/QueryPlaceholder';
import type { RefreshOptions } from '../city/refreshOptions';

export interface PoisQuery extends QueryStatus {
  /** Empty until the catalog of every kind has loaded, so that the nearest item is never wrong. */
  pois: Poi[];
  isError: boolean;
  dataUpdatedAt: number;
}

/** Returns the whole city's points of `kinds`. The phone measures distances itself, so its position never leaves it. */
export function usePoisQuery(kinds: readonly PoiKind[], refreshOptions: RefreshOptions): PoisQuery {
  const connection = useConnection();
  const persister = useDatasetPersister();
  return useQueries({
    queries: kinds.map((kind) =>
      queryOptions<PoiCatalog>({
        ...refreshOptions,
        queryKey: ['poiCatalog', kind],
        queryFn: ({ client, queryKey }) => getPoiCatalog(connection, kind, client.getQueryData(queryKey)),
        persister,
      }),
    ),
    combine: combineCatalogs,
  });
}

function combineCatalogs(queries: UseQueryResult<PoiCatalog>[]): PoisQuery {
  return {
    pois: queries.every((query) => query.data) ? queries.flatMap((query) => query.data?.items ?? []) : [],
    isPending: queries.some((query) => query.isPending),
    isLoadingError: queries.some((query) => query.isLoadingError),
    isError: queries.some((query) => query.isError),
    error: queries.find((query) => query.isError)?.error,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
