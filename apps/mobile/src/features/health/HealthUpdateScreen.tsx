import { router } from 'expo-router';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { BreathlessnessCard } from './BreathlessnessCard';
import { HealthDraftCard } from './HealthDraftCard';
import { EntryHistory, LatestEntryCard } from './HealthEntries';
import { SYMPTOM_ICONS } from './symptomIcons';
import { useHealthHistory } from './useHealthHistory';

export function HealthUpdateScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, drafts, latestContent } = useHealthHistory();
  const entries = query.data ?? [];

  const footer = (
    <ActionBar isPlain={!latestContent}>
      <Button
        icon={latestContent ? PencilSimpleIcon : PlusIcon}
        label={t(latestContent ? 'health.edit' : 'health.add')}
        onPress={() => router.navigate('/health-form')}
      />
    </ActionBar>
  );

  return (
    <ScrollScreen header={<ScreenHeader title={t('health.title')} />} footer={footer} onRefresh={query.refetch}>
      <StaleDataNotice query={query} />
      {latestContent?.symptoms.includes('breathlessness') && <BreathlessnessCard />}
      {drafts.map((draft) => (
        <HealthDraftCard key={draft.id} draft={draft} />
      ))}
      <QueryPlaceholder query={query} errorTitle={t('health.loadFailed')}>
        {!latestContent && (
          <EmptyState
            tiles={[
              { icon: SYMPTOM_ICONS.fever, tone: 'warning' },
              { icon: HeartbeatIcon, tone: 'primary' },
            ]}
            title={t('health.emptyTitle')}
            message={t('health.emptyMessage')}
          />
        )}
        {drafts.length === 0 && entries[0] && <LatestEntryCard entry={entries[0]} />}
        {entries.length > 0 && <EntryHistory entries={entries} />}
        {query.hasNextPage && (
          <Button
            variant="secondary"
            label={t('common.showMore')}
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </QueryPlaceholder>
    </ScrollScreen>
  );
}
