import type { FollowedComplaint } from '@civic/contract/phone';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { getCategoryTile } from '../city/categoryTiles';
import { FollowedCard } from '../complaints/ComplaintCards';
import { ReportIssueButton } from '../reporting/ReportIssueButton';

export function FollowedList({ query }: { query: UseInfiniteQueryResult<FollowedComplaint[]> }): ReactElement {
  const { t } = useTranslation();
  const placeholder = (
    <QueryPlaceholder query={query} errorTitle={t('complaints.listFailed')}>
      <EmptyState
        tiles={[getCategoryTile('pothole'), { icon: UsersThreeIcon, tone: 'info' }]}
        title={t('following.emptyTitle')}
        message={t('following.emptyMessage')}
      >
        <ReportIssueButton />
      </EmptyState>
    </QueryPlaceholder>
  );

  return (
    <CardList
      items={query.data ?? []}
      renderItem={(complaint) => <FollowedCard complaint={complaint} />}
      placeholder={placeholder}
      onRefresh={query.refetch}
      pagination={query}
    />
  );
}
