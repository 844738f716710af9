import { type Poi, sortByDistance, type WithDistance } from '@civic/contract/phone';
import { millisecondsInMinute } from 'date-fns/constants';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { CardList, ListToolbar } from '../../ui/CardList';
import { ChipGroup } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { FilterBar } from '../../ui/FilterBar';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { RefreshButton } from '../../ui/RefreshButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { TileRow } from '../../ui/TileRow';
import { useScreenRefreshOptions } from '../city/refreshOptions';
import { DistanceOriginNotice } from '../location/DistanceOriginNotice';
import { formatDistance } from '../location/formatDistance';
import { useDistanceOrigin } from '../location/useDistanceOrigin';
import { DirectionsButton } from '../nearby/DirectionsButton';
import { usePoisQuery } from '../nearby/poiQueries';
import { POI_TILES } from '../nearby/poiTiles';
import { ToiletRatingRow } from './ToiletRatingRow';
import { sortByRating, useToiletRatingsQuery } from './toiletRatings';
import { useRatingSheet } from './useRatingSheet';

const SORT_ORDERS = ['distance', 'rating'] as const;

export function ToiletsScreen(): ReactElement {
  const { t } = useTranslation();
  const refreshOptions = useScreenRefreshOptions();
  const toiletsQuery = usePoisQuery(['toilet'], refreshOptions);
  const ratingsQuery = useToiletRatingsQuery(refreshOptions);
  const origin = useDistanceOrigin({ maxAgeMs: millisecondsInMinute, canAskPermission: false });
  const { ratingSheet, openRatingSheet } = useRatingSheet();
  const [sortOrder, setSortOrder] = useState<(typeof SORT_ORDERS)[number]>('distance');
  const sortOptions = SORT_ORDERS.map((value) => ({ value, label: t(`toilets.sortOrders.${value}`) }));

  const toilets = useMemo(() => {
    const toiletsByDistance = sortByDistance(toiletsQuery.pois, origin.position);
    return sortOrder === 'rating' ? sortByRating(toiletsByDistance, ratingsQuery.data ?? {}) : toiletsByDistance;
  }, [toiletsQuery.pois, origin.position, ratingsQuery.data, sortOrder]);

  const placeholder = (
    <QueryPlaceholder query={toiletsQuery} errorTitle={t('toilets.loadFailed')}>
      <EmptyState
        tiles={[{ icon: StarIcon, tone: 'warning' }, POI_TILES.toilet]}
        title={t('toilets.emptyTitle')}
        message={t('nearby.noneInCity')}
      >
        <RefreshButton onRefresh={toiletsQuery.refetch} />
      </EmptyState>
    </QueryPlaceholder>
  );

  return (
    <Screen header={<ScreenHeader title={t('toilets.title')} />}>
      {toilets.length > 0 && (
        <ListToolbar>
          <StaleDataNotice query={ratingsQuery.data ? ratingsQuery : toiletsQuery} />
          <DistanceOriginNotice origin={origin} />
          <FilterBar>
            <ChipGroup label={t('toilets.sortLabel')} options={sortOptions} value={sortOrder} onChange={setSortOrder} />
          </FilterBar>
        </ListToolbar>
      )}
      <CardList
        key={sortOrder}
        items={toilets}
        renderItem={(toilet) => <ToiletCard toilet={toilet} onRate={() => openRatingSheet(toilet)} />}
        placeholder={placeholder}
        onRefresh={() => Promise.all([toiletsQuery.refetch(), ratingsQuery.refetch()])}
      />
      {ratingSheet}
    </Screen>
  );
}

function ToiletCard({ toilet, onRate }: { toilet: WithDistance<Poi>; onRate: () => void }): ReactElement {
  const { t } = useTranslation();
  const description = [formatDistance(t, toilet.distanceM), toilet.details].filter(Boolean).join(' · ');

  return (
    <Card>
      <TileRow
        {...POI_TILES.toilet}
        title={toilet.name}
        description={description}
        trailing={<DirectionsButton poi={toilet} />}
      />
      <ToiletRatingRow toiletId={toilet.id} onRate={onRate} />
    </Card>
  );
}
