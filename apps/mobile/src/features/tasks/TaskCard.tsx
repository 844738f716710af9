import { type Coordinates, getDistanceM } from '@civic/contract/phone';
import { radius, spacing } from '@civic/theme';
import { router } from 'expo-router';
import { ArrowBendUpRightIcon } from 'phosphor-react-native/src/icons/ArrowBendUpRight';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDraftStatus } from '../../drafts/useDraftStatus';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useDialer } from '../../ui/useDialer';
import { useIsNarrowWindow } from '../../ui/windowSize';
import { getCategoryTile } from '../city/categoryTiles';
import { useCategoryName, useLandmarkAddressLabel } from '../city/cityLabels';
import { ListDate } from '../complaints/ListDate';
import { StatusBadge } from '../complaints/StatusBadge';
import { formatDistance } from '../location/formatDistance';
import { useDirections } from '../location/useDirections';
import { Photo } from '../photos/Photo';
import { DueBadge } from './DueBadge';
import type { Task, UpdateDraft } from './groupTasks';
import { openUpdateForm } from './updateRoute';

export function TaskCard({ task, position }: { task: Task; position: Coordinates | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const thumbnailSize = isNarrowWindow ? 48 : 72;
  const { reports } = task;
  const [report] = reports;
  const { followerCount = 0 } = report;
  const categoryName = useCategoryName(report);
  const addressLabel = useLandmarkAddressLabel(report);
  const photoUrl = reports.flatMap(({ photoUrls }) => photoUrls)[0];
  const reopenReason = task.state === 'open' ? reports.find((candidate) => candidate.reopenReason)?.reopenReason : null;
  const details = [
    reports.length > 1 && t('tasks.reportCount', { reportCount: reports.length }),
    followerCount > 0 && t('tasks.followerCount', { count: followerCount }),
    addressLabel,
    position && formatDistance(t, getDistanceM(position, report)),
  ];
  const badges = <TaskBadges task={task} isReopened={Boolean(reopenReason)} />;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.navigate(`/task/${report.id}`)} style={styles.summary}>
        <Row gap="md" align="flex-start">
          {photoUrl ? (
            <View style={[styles.thumbnail, { width: thumbnailSize, height: thumbnailSize }]}>
              <Photo source={{ url: photoUrl }} variant="thumbnail" />
            </View>
          ) : (
            <IconTile {...getCategoryTile(report.category)} size={thumbnailSize} />
          )}
          <Column isFlexible>
            <Text variant="bodyStrong">{report.binId ? t('bins.name', { binId: report.binId }) : categoryName}</Text>
            <Text variant="caption" color="textMuted">
              {details.filter(Boolean).join(' · ')}
            </Text>
            {!isNarrowWindow && badges}
          </Column>
        </Row>
        {isNarrowWindow && badges}
      </Touchable>
      {reopenReason ? (
        <Text isUserText variant="caption" color="accent" numberOfLines={3}>
          {t('complaints.quotation', { text: reopenReason })}
        </Text>
      ) : null}
      {task.state === 'open' && <TaskActions task={task} />}
    </Card>
  );
}

function TaskBadges({ task, isReopened }: { task: Task; isReopened: boolean }): ReactElement {
  const [{ expectedStatus, dueAt, resolvedAt }] = task.reports;
  const pendingUpdate = task.reports.flatMap(({ pendingUpdates }) => pendingUpdates)[0];
  return (
    <Row gap="xs" canWrap style={{ marginTop: 6 }}>
      {!(isReopened && expectedStatus === 'Assigned') && <StatusBadge status={expectedStatus} />}
      {isReopened && <StatusBadge status="Reopened" />}
      {task.state === 'open' && dueAt !== null && <DueBadge dueAt={dueAt} />}
      {pendingUpdate && <PendingBadge draft={pendingUpdate} />}
      {resolvedAt !== null && <ListDate instant={resolvedAt} />}
    </Row>
  );
}

function PendingBadge({ draft }: { draft: UpdateDraft }): ReactElement {
  return <Badge {...useDraftStatus(draft).badge} />;
}

function TaskActions({ task: { reports } }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const openDirections = useDirections();
  const dialNumber = useDialer();
  const mobile = reports.find((report) => report.mobile)?.mobile;
  const nextStatus = reports.some(({ expectedStatus }) => expectedStatus === 'InProgress') ? 'Resolved' : 'InProgress';
  return (
    <Row gap="sm">
      <IconButton
        variant="tinted"
        icon={ArrowBendUpRightIcon}
        label={t('common.directions')}
        onPress={() => openDirections(reports[0])}
      />
      {mobile ? (
        <IconButton variant="tinted" icon={PhoneIcon} label={t('common.call')} onPress={() => dialNumber(mobile)} />
      ) : null}
      <Button
        isCompact
        label={t(`tasks.actions.${nextStatus}`)}
        onPress={() => openUpdateForm(reports[0].id, nextStatus)}
        style={{ flex: 1 }}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 14 },
  summary: { gap: spacing.xs },
  thumbnail: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.surfaceMuted },
}));
