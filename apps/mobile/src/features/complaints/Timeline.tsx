import type { ComplaintEvent, Escalation } from '@civic/contract/phone';
import { radius, spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import type { QueryStatus } from '../../ui/QueryPlaceholder';
import { CardSkeleton, Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { PhotoTile } from '../photos/PhotoTile';

/** A follower's events have only the time and the status. */
type TimelineEvent = Pick<ComplaintEvent, 'at' | 'toStatus'> & Partial<ComplaintEvent>;

interface TimelineProps {
  events: TimelineEvent[] | undefined;
  escalations?: Escalation[];
  query: QueryStatus;
}

/** Shows `events` and `escalations` newest first, or the state of the `query` that loads them. */
export function Timeline({ events, escalations = [], query }: TimelineProps): ReactElement {
  const { t } = useTranslation();

  if (!events && query.error) {
    const action = { label: t('common.retry'), onPress: () => void query.refetch() };
    return <Notice tone="neutral" message={t('complaints.timelineFailed')} action={action} />;
  }
  if (!events)
    return (
      <Skeleton>
        <CardSkeleton height={120} />
      </Skeleton>
    );

  const eventEntries = events.map((event) => ({
    at: event.at,
    title: t(`complaints.statuses.${event.toStatus}`),
    details: <EventDetails event={event} />,
  }));
  const escalationEntries = escalations.map(({ at, reason }) => ({
    at,
    title: t('complaints.escalated'),
    details: (
      <Text variant="caption" color="textMuted">
        {t(`complaints.escalationReasons.${reason}`)}
      </Text>
    ),
  }));
  // One change can write several entries at one instant. The index orders those.
  const entries = [...eventEntries, ...escalationEntries]
    .map((entry, index) => ({ ...entry, index }))
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at) || second.index - first.index);

  return (
    <Card role="list" style={{ gap: 0 }}>
      {entries.map(({ index, ...entry }, rowIndex) => (
        <TimelineEntry key={index} {...entry} isNewest={rowIndex === 0} isOldest={rowIndex === entries.length - 1} />
      ))}
    </Card>
  );
}

interface TimelineEntryProps {
  at: string;
  title: string;
  details: ReactNode;
  isOldest: boolean;
  isNewest: boolean;
}

function TimelineEntry({ at, title, details, isOldest, isNewest }: TimelineEntryProps): ReactElement {
  const { formatDateTime } = useTimeFormat();
  const styles = useStyles();

  return (
    <Row role="listitem" gap="sm" align="stretch">
      <Column align="center">
        <View style={[styles.halo, isNewest && styles.newestHalo]}>
          <View style={[styles.dot, isNewest && styles.newestDot]} />
        </View>
        {!isOldest && <View style={styles.connector} />}
      </Column>
      <Column isFlexible style={[styles.content, isOldest && styles.oldestContent]}>
        <Row justify="space-between" canWrap style={{ columnGap: spacing.sm }}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(at)}
          </Text>
        </Row>
        {details}
      </Column>
    </Row>
  );
}

function EventDetails({ event }: { event: TimelineEvent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { remark = '', resolutionCode = null, byDesignation = null, photoUrl = null } = event;
  const photoSource = photoUrl === null ? null : { url: photoUrl };

  return (
    <>
      {resolutionCode !== null && <Text variant="caption">{t(`complaints.resolutions.${resolutionCode}`)}</Text>}
      {remark !== '' && (
        <Text isUserText variant="caption" color="textMuted">
          {t('complaints.quotation', { text: remark })}
        </Text>
      )}
      {remark !== '' && byDesignation !== null && (
        <Text variant="caption" color="textMuted">
          {byDesignation}
        </Text>
      )}
      {photoSource && <PhotoTile source={photoSource} allSources={[photoSource]} style={styles.photo} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  halo: { zIndex: 1, padding: spacing.xs, borderRadius: radius.pill },
  newestHalo: { backgroundColor: colors.primaryTint },
  dot: { width: 14, height: 14, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.inputBorder },
  newestDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  // Continues through the halos' padding to the dots.
  connector: { flex: 1, width: 2, marginVertical: -spacing.xs, backgroundColor: colors.border },
  content: { gap: 2, paddingTop: 2, paddingBottom: spacing.md },
  oldestContent: { paddingBottom: 0 },
  photo: { width: 72, height: 54, marginTop: spacing.xs },
}));
