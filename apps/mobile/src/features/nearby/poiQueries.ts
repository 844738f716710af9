import {
  type CatalogPoi,
  getPoiCatalog,
  type Language,
  type Poi,
  type PoiCatalog,
  type PoiKind,
} from '@civic/contract/phone';
import { queryOptions, useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useLanguage } from '../../i18n/i18n';
import { useDatasetPersister } from '../../session/useDatasetPersister';
import { useConnection } from '../../session/useSession';
import type { QueryStatus } from '../../ui/QueryPlaceholder';
import { getLocalText } from '../city/cityLabels';
import type { RefreshOptions } from '../city/refreshOptions';

export interface PoisQuery extends QueryStatus {
  /** Empty until the catalog of every kind has loaded, so that the nearest item is never wrong. */
  pois: Poi[];
  isError: boolean;
  dataUpdatedAt: number;
}

/**
 * Returns the whole city's points of `kinds`, with `name` and `details` in the app's language.
 * The phone measures distances itself, so its position never leaves it.
 */
export function usePoisQuery(kinds: readonly PoiKind[], refreshOptions: RefreshOptions): PoisQuery {
  const connection = useConnection();
  const persister = useDatasetPersister();
  const language = useLanguage();
  const localizeCatalog = useCallback(
    ({ items }: PoiCatalog) => items.map((poi) => localizePoi(poi, language)),
    [language],
  );
  return useQueries({
    queries: kinds.map((kind) =>
      queryOptions<PoiCatalog, Error, Poi[]>({
        ...refreshOptions,
        queryKey: ['poiCatalog', kind],
        queryFn: ({ client, queryKey }) => getPoiCatalog(connection, kind, client.getQueryData(queryKey)),
        persister,
        select: localizeCatalog,
      }),
    ),
    combine: combineCatalogs,
  });
}

function localizePoi({ nameTelugu, detailsTelugu, ...poi }: CatalogPoi, language: Language): Poi {
  return {
    ...poi,
    name: getLocalText(poi.name, nameTelugu, language),
    details: getLocalText(poi.details, detailsTelugu, language),
  };
}

function combineCatalogs(queries: UseQueryResult<Poi[]>[]): PoisQuery {
  return {
    pois: queries.every((query) => query.data) ? queries.flatMap((query) => query.data ?? []) : [],
    isPending: queries.some((query) => query.isPending),
    isLoadingError: queries.some((query) => query.isLoadingError),
    isError: queries.some((query) => query.isError),
    error: queries.find((query) => query.isError)?.error,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
