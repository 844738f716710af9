import { formatMobile } from '@civic/contract/phone';
import { router, useLocalSearchParams } from 'expo-router';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../session/useSession';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { DetailRow } from '../../ui/DetailRow';
import { FilterBar } from '../../ui/FilterBar';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { TileRow } from '../../ui/TileRow';
import { useDialer } from '../../ui/useDialer';
import { useIsNarrowWindow } from '../../ui/windowSize';
import { ComplaintOverview } from '../complaints/ComplaintOverview';
import { ComplaintPlaceholderScreen } from '../complaints/ComplaintPlaceholderScreen';
import { getIdLabel } from '../complaints/idLabel';
import { LocationCard } from '../complaints/LocationCard';
import { Timeline } from '../complaints/Timeline';
import { useDirections } from '../location/useDirections';
import type { CachedTask } from './groupTasks';
import { getUpdatableReports, type Task } from './groupTasks';
import { UpdateDraftCard } from './UpdateDraftCard';
import { openUpdateForm } from './updateRoute';
import { useTask } from './useTask';

export function TaskDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { uid } = useAccount().user;
  const openDirections = useDirections();
  const { task, detailQuery, dataUpdatedAt } = useTask(id);
  const report = task?.reports.find((candidate) => candidate.id === id);
  if (!task || !report)
    return <ComplaintPlaceholderScreen query={detailQuery} unavailableMessage={t('tasks.notAssigned')} />;

  const { events, escalations, rating = null, assignedTo = uid, assigneeName } = detailQuery.data ?? {};
  // An escalation opens a complaint that is not the supervisor's own task.
  const isOwnTask = assignedTo === uid;
  const reportOptions = task.reports.map((option, index) => ({
    value: option.id,
    label: t('tasks.report', { position: index + 1 }),
  }));
  return (
    <ScrollScreen
      header={<ScreenHeader title={getIdLabel(t, report)} />}
      footer={task.state === 'open' && isOwnTask && <UpdateButtons task={task} />}
      onRefresh={detailQuery.refetch}
      scrollResetKey={report.expectedStatus}
    >
      <StaleDataNotice query={{ isError: detailQuery.isError, dataUpdatedAt }} />
      {!isOwnTask && (
        <Notice
          tone="info"
          icon={UserIcon}
          message={assigneeName ? t('tasks.assignedToOther', { name: assigneeName }) : t('tasks.unassigned')}
        />
      )}
      {reportOptions.length > 1 && (
        <FilterBar>
          <ChipGroup
            label={t('complaints.filterLabel')}
            options={reportOptions}
            value={id}
            onChange={(value) => router.setParams({ id: value })}
          />
        </FilterBar>
      )}
      {task.state === 'open' && report.reopenReason !== null && (
        <Notice
          tone="accent"
          icon={ArrowCounterClockwiseIcon}
          message={t('tasks.reopenReason', { reason: report.reopenReason })}
        />
      )}

      {report.pendingUpdates.map((draft) => (
        <UpdateDraftCard key={draft.id} draft={draft} />
      ))}
      <ComplaintOverview
        complaint={report}
        events={events}
        followerCount={report.followerCount}
        descriptionLabel={t('tasks.citizenWrote')}
      >
        {rating !== null && (
          <Card>
            <DetailRow icon={StarIcon} text={t('rating.byCitizen', { rating })} />
          </Card>
        )}
      </ComplaintOverview>
      <LocationCard
        complaint={report}
        action={{ label: t('common.directions'), onPress: () => void openDirections(report) }}
      />
      <ReporterCard complaint={report} />
      <Timeline events={events} escalations={escalations} query={detailQuery} />
    </ScrollScreen>
  );
}

function ReporterCard({ complaint: { name, mobile } }: { complaint: CachedTask }): ReactElement {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  return (
    <Card>
      <TileRow
        icon={UserIcon}
        tone="info"
        title={name || t('tasks.deletedAccount')}
        description={[t('tasks.reporter'), mobile && formatMobile(mobile)].filter(Boolean).join('\n')}
        trailing={
          mobile !== null && (
            <IconButton variant="tinted" icon={PhoneIcon} label={t('common.call')} onPress={() => dialNumber(mobile)} />
          )
        }
      />
    </Card>
  );
}

function UpdateButtons({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const statuses = (['InProgress', 'Resolved'] as const).filter(
    (status) => getUpdatableReports(task, status).length > 0,
  );
  return (
    <ActionBar>
      <Row gap="sm" canWrap>
        {statuses.map((status, index) => (
          <Button
            key={status}
            isCompact={isNarrowWindow}
            variant={index === 0 ? 'primary' : 'secondary'}
            label={t(`tasks.actions.${status}`)}
            onPress={() => openUpdateForm(task.reports[0].id, status)}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Row>
    </ActionBar>
  );
}
