import { isWithinNearbyRadius, type Poi, type PoiKind, sortByDistance, type WithDistance } from '@civic/contract/phone';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useState } from 'react';
import { useScreenRefreshOptions } from '../city/refreshOptions';
import { type DistanceOrigin, useDistanceOrigin } from '../location/useDistanceOrigin';
import { type PoisQuery, usePoisQuery } from './poiQueries';

/** `places` is key locations and toilets together. */
export type NearbyFilter = PoiKind | 'places';

/** The state that the map and the list share. */
export interface NearbyState {
  filter: NearbyFilter;
  origin: DistanceOrigin;
  poisQuery: PoisQuery;
  /** Nearest first. */
  nearbyPois: WithDistance<Poi>[];
  /** This and `selectedPoi` can lie beyond the radius of `nearbyPois`. */
  nearestPoi: WithDistance<Poi> | undefined;
  selectedPoi: WithDistance<Poi> | undefined;
  selectFilter: (filter: NearbyFilter) => void;
  selectPoi: (poiId: string | undefined) => void;
}

export function useNearby(): NearbyState {
  const [filter, setFilter] = useState<NearbyFilter>('wifi');
  const [selectedId, setSelectedId] = useState<string>();
  const origin = useDistanceOrigin({ maxAgeMs: millisecondsInMinute, canAskPermission: true });
  const poisQuery = usePoisQuery(filter === 'places' ? ['keyLocation', 'toilet'] : [filter], useScreenRefreshOptions());
  const sortedPois = useMemo(() => sortByDistance(poisQuery.pois, origin.position), [poisQuery.pois, origin.position]);
  const nearbyPois = useMemo(() => sortedPois.filter(isWithinNearbyRadius), [sortedPois]);

  return {
    filter,
    origin,
    poisQuery,
    nearbyPois,
    nearestPoi: sortedPois[0],
    selectedPoi: sortedPois.find(({ id }) => id === selectedId),
    selectFilter(nextFilter) {
      setFilter(nextFilter);
      setSelectedId(undefined);
    },
    selectPoi: setSelectedId,
  };
}
