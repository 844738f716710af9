import type { ComplaintEvent } from '@civic/contract';
import { radius, spacing } from '@civic/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import type { QueryStatus } from '../../ui/QueryPlaceholder';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { PhotoTile } from '../photos/PhotoTile';

/** Shows `events` newest first, or the state of the `query` that loads them. */
export function Timeline({
  events,
  query,
}: {
  events: ComplaintEvent[] | undefined;
  query: QueryStatus;
}): ReactElement {
  const { t } = useTranslation();
  if (query.isLoadingError) {
    const action = { label: t('common.retry'), onPress: () => void query.refetch() };
    return <Notice tone="neutral" message={t('complaints.timelineFailed')} action={action} />;
  }
  if (!events)
    return (
      <Skeleton>
        <SkeletonBlock height={120} />
      </Skeleton>
    );

  const entries = events.map((event, index) => (
    <TimelineEntry key={index} event={event} isOldest={index === 0} isNewest={index === events.length - 1} />
  ));
  return (
    <Card role="list" style={{ gap: 0 }}>
      {entries.reverse()}
    </Card>
  );
}

interface TimelineEntryProps {
  event: ComplaintEvent;
  isOldest: boolean;
  isNewest: boolean;
}

function TimelineEntry({ event, isOldest, isNewest }: TimelineEntryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const styles = useStyles();
  const { at, toStatus, remark, resolutionCode, byDesignation, photoUrl } = event;
  const photoSource = photoUrl === null ? null : { url: photoUrl };
  return (
    <Row role="listitem" gap="sm" align="stretch">
      <Column align="center">
        <View style={[styles.halo, isNewest && styles.newestHalo]}>
          <View style={[styles.dot, isNewest && styles.newestDot]} />
        </View>
        {!isOldest && <View style={styles.connector} />}
      </Column>
      <Column isFlexible style={[styles.content, isOldest && styles.oldestContent]}>
        <Row justify="space-between" canWrap>
          <Text variant="label">{t(`complaints.statuses.${toStatus}`)}</Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(at)}
          </Text>
        </Row>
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
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  halo: { padding: 4, borderRadius: radius.pill },
  newestHalo: { backgroundColor: colors.primaryTint },
  dot: { width: 14, height: 14, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.inputBorder },
  newestDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { gap: 2, paddingTop: 2, paddingBottom: spacing.md },
  oldestContent: { paddingBottom: 0 },
  photo: { width: 72, height: 54, marginTop: spacing.xs },
}));
