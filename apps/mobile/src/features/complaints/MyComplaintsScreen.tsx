import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ListToolbar } from '../../ui/CardList';
import { ChipGroup } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { FilterBar } from '../../ui/FilterBar';
import { Notice } from '../../ui/Notice';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { Screen } from '../../ui/Screen';
import { LargeHeader } from '../../ui/ScreenHeader';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { getCategoryTile } from '../city/categoryTiles';
import { FollowedList } from '../following/FollowedList';
import { useFollowedListQuery } from '../following/followingQueries';
import { ReportIssueButton } from '../reporting/ReportIssueButton';
import { COMPLAINT_FILTERS } from './complaintCache';
import { ComplaintCard, DraftCard } from './ComplaintCards';
import { useMyComplaints } from './useMyComplaints';

const VIEWS = [...COMPLAINT_FILTERS, 'following'] as const;

export function MyComplaintsScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const filter = view === 'following' ? 'all' : view;
  // Loaded in every view, so that it is on the phone when the network is gone.
  const followedQuery = useFollowedListQuery();
  const { items, listQuery, dataUpdatedAt } = useMyComplaints(filter);
  const hasOnlyDrafts = items.length > 0 && dataUpdatedAt === 0;
  const viewOptions = VIEWS.map((value) => ({ value, label: t(`complaints.filters.${value}`) }));

  const placeholder = (
    <QueryPlaceholder query={listQuery} errorTitle={t('complaints.listFailed')}>
      <EmptyState
        tiles={[getCategoryTile('streetLightFault'), getCategoryTile('garbageNotCollected')]}
        title={t(`complaints.empty.${filter}.title`)}
        message={t(`complaints.empty.${filter}.message`)}
      >
        <ReportIssueButton />
      </EmptyState>
    </QueryPlaceholder>
  );
  return (
    <Screen header={<LargeHeader title={t('complaints.title')} />}>
      <ListToolbar>
        <StaleDataNotice query={view === 'following' ? followedQuery : { isError: listQuery.isError, dataUpdatedAt }} />
        {view !== 'following' && hasOnlyDrafts && listQuery.isError && (
          <Notice
            tone="warning"
            message={t('complaints.listFailed')}
            action={{ label: t('common.retry'), onPress: () => void listQuery.refetch() }}
          />
        )}
        <FilterBar>
          <ChipGroup label={t('complaints.filterLabel')} options={viewOptions} value={view} onChange={setView} />
        </FilterBar>
      </ListToolbar>
      {view === 'following' ? (
        <FollowedList query={followedQuery} />
      ) : (
        <CardList
          key={filter}
          items={items}
          renderItem={(item) =>
            'draft' in item ? <DraftCard draft={item.draft} /> : <ComplaintCard complaint={item} />
          }
          placeholder={placeholder}
          onRefresh={listQuery.refetch}
          pagination={listQuery}
        />
      )}
    </Screen>
  );
}
