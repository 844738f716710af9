import { spacing } from '@civic/theme';
import { router } from 'expo-router';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { BreathlessnessCard } from './BreathlessnessCard';
import { HealthDraftCard } from './HealthDraftCard';
import { HistoryEntryCard, LatestEntryCard } from './HealthEntries';
import { SYMPTOM_ICONS } from './symptomIcons';
import { useHealthHistory } from './useHealthHistory';

export function HealthUpdateScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, drafts, latestContent } = useHealthHistory();
  const entries = query.data ?? [];

  const footer = (
    <ActionBar>
      <Button
        icon={latestContent ? PencilSimpleIcon : PlusIcon}
        label={t(latestContent ? 'health.edit' : 'health.add')}
        onPress={() => router.navigate('/health-form')}
      />
    </ActionBar>
  );
  const summary = (
    <>
      <StaleDataNotice query={query} />
      {latestContent?.symptoms.includes('breathlessness') && <BreathlessnessCard />}
      {drafts.map((draft) => (
        <HealthDraftCard key={draft.id} draft={draft} />
      ))}
      {drafts.length === 0 && entries[0] && <LatestEntryCard entry={entries[0]} />}
    </>
  );
  const listHeader = (
    <Column gap="md" style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm }}>
      {summary}
      <Section title={t('health.history')} />
    </Column>
  );
  const placeholder = (
    <>
      {summary}
      <QueryPlaceholder query={query} errorTitle={t('health.loadFailed')}>
        {drafts.length === 0 && (
          <EmptyState
            tiles={[
              { icon: SYMPTOM_ICONS.fever, tone: 'warning' },
              { icon: HeartbeatIcon, tone: 'primary' },
            ]}
            title={t('health.emptyTitle')}
            message={t('health.emptyMessage')}
          />
        )}
      </QueryPlaceholder>
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('health.title')} />} footer={footer}>
      <CardList
        items={entries}
        renderItem={(entry) => <HistoryEntryCard entry={entry} />}
        header={listHeader}
        placeholder={placeholder}
        onRefresh={query.refetch}
        pagination={query}
      />
    </Screen>
  );
}
