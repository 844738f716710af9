import type { ComplaintFilter } from '@civic/contract';
import { router } from 'expo-router';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { CardList, ListToolbar } from '../../ui/CardList';
import { ChipGroup } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { Screen } from '../../ui/Screen';
import { LargeHeader } from '../../ui/ScreenHeader';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { getCategoryTile } from '../city/categoryTiles';
import { COMPLAINT_FILTERS } from './complaintCache';
import { ComplaintCard, DraftCard } from './ComplaintCards';
import { useMyComplaints } from './useMyComplaints';

export function MyComplaintsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ComplaintFilter>('all');
  const { items, listQuery, dataUpdatedAt } = useMyComplaints(filter);
  const filterOptions = COMPLAINT_FILTERS.map((value) => ({ value, label: t(`complaints.filters.${value}`) }));

  const placeholder = (
    <QueryPlaceholder query={listQuery} errorTitle={t('complaints.listFailed')}>
      <EmptyState
        tiles={[getCategoryTile('streetLightFault'), getCategoryTile('garbageNotCollected')]}
        title={t(`complaints.empty.${filter}.title`)}
        message={t(`complaints.empty.${filter}.message`)}
      >
        <Button
          icon={MegaphoneIcon}
          label={t('reporting.reportIssue')}
          onPress={() => router.navigate('/report-issue')}
        />
      </EmptyState>
    </QueryPlaceholder>
  );
  return (
    <Screen header={<LargeHeader title={t('complaints.title')} />}>
      <ListToolbar>
        <StaleDataNotice query={{ isError: listQuery.isError, dataUpdatedAt }} />
        <ChipGroup label={t('complaints.filterLabel')} options={filterOptions} value={filter} onChange={setFilter} />
      </ListToolbar>
      <CardList
        key={filter}
        items={items}
        renderItem={(item) => ('draft' in item ? <DraftCard draft={item.draft} /> : <ComplaintCard complaint={item} />)}
        placeholder={placeholder}
        onRefresh={listQuery.refetch}
        pagination={listQuery}
      />
    </Screen>
  );
}
