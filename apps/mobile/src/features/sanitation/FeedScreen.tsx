import { type ComplaintStatus, complaintStatusSchema, listSanitationFeed } from '@civic/contract/phone';
import { router } from 'expo-router';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { useFilteredList } from '../../session/usePagedQuery';
import { useAccount } from '../../session/useSession';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { CardList, ListToolbar } from '../../ui/CardList';
import { ChipGroup } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { FilterBar } from '../../ui/FilterBar';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Skeleton } from '../../ui/Skeleton';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { getCategoryTile } from '../city/categoryTiles';
import { getLocalityName } from '../city/cityLabels';
import { useArea } from '../city/cityQueries';
import { FEED_QUERY_KEY } from '../complaints/complaintCache';
import { FeedCard, FeedCardSkeleton } from './FeedCard';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { areaId } = useAccount().user;
  const area = useArea(areaId);
  const [filter, setFilter] = useState<ComplaintStatus | 'all'>('all');
  const { items, listQuery, dataUpdatedAt } = useFilteredList(filter, {
    getQueryKey: (status) => [...FEED_QUERY_KEY, areaId, status],
    fetchPage: (connection, status, cursor) =>
      listSanitationFeed(connection, { status: status === 'all' ? undefined : status, cursor }),
    matchesFilter: (item, status) => status === 'all' || item.status === status,
  });
  const filterOptions = [
    { value: 'all' as const, label: t('complaints.filters.all') },
    ...complaintStatusSchema.options.map((value) => ({ value, label: t(`complaints.statuses.${value}`) })),
  ];
  const emptyKey = getEmptyStateKey(areaId, filter);

  const title = area ? t('sanitation.feedTitle', { locality: getLocalityName(area, language) }) : t('home.sanitation');
  const footer = (
    <ActionBar>
      <Button icon={CameraIcon} label={t('sanitation.report')} onPress={() => router.navigate('/report-sanitation')} />
    </ActionBar>
  );
  const skeleton = (
    <Skeleton>
      <FeedCardSkeleton />
      <FeedCardSkeleton />
    </Skeleton>
  );
  const placeholder = (
    <QueryPlaceholder query={listQuery} errorTitle={t('sanitation.feedFailed')} skeleton={skeleton}>
      <EmptyState
        tiles={[getCategoryTile('streetNotSwept'), getCategoryTile('publicToiletDirty')]}
        title={t(`sanitation.${emptyKey}Title`)}
        message={t(`sanitation.${emptyKey}Message`)}
      >
        {areaId === null && (
          <Button
            variant="secondary"
            label={t('sanitation.chooseArea')}
            onPress={() => router.navigate('/edit-profile')}
          />
        )}
      </EmptyState>
    </QueryPlaceholder>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <ListToolbar>
        <StaleDataNotice query={{ isError: listQuery.isError, dataUpdatedAt }} />
        {areaId !== null && (
          <FilterBar>
            <ChipGroup
              label={t('complaints.filterLabel')}
              options={filterOptions}
              value={filter}
              onChange={setFilter}
            />
          </FilterBar>
        )}
      </ListToolbar>
      <CardList
        key={filter}
        // A feed item has no ID of its own.
        items={items.map((item) => ({ ...item, id: item.photoUrls.join() }))}
        renderItem={(item) => <FeedCard item={item} />}
        placeholder={placeholder}
        onRefresh={listQuery.refetch}
        pagination={listQuery}
      />
    </Screen>
  );
}

function getEmptyStateKey(areaId: string | null, filter: ComplaintStatus | 'all'): 'noArea' | 'empty' | 'noMatch' {
  if (areaId === null) return 'noArea';
  return filter === 'all' ? 'empty' : 'noMatch';
}
