import { type FeedItem, formatCityTime, getCityDayOffset } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/i18n';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { StatusBadge } from '../complaints/StatusBadge';
import { PhotoTile } from '../photos/PhotoTile';

export function FeedCard({ item: { photoUrls, status, createdAt } }: { item: FeedItem }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { now, formatListDate } = useTimeFormat();
  const sources = photoUrls.map((url) => ({ url }));
  const caption = sources.length > 1 ? t('sanitation.photoCount', { photoCount: sources.length }) : undefined;
  return (
    <Card isFlush>
      {sources[0] && <PhotoTile source={sources[0]} allSources={sources} caption={caption} style={styles.photo} />}
      <Row gap="sm" justify="space-between" canWrap style={styles.details}>
        <Column>
          <Text variant="bodyStrong">
            {getCityDayOffset(createdAt, now) === 0 ? t('sanitation.today') : formatListDate(createdAt)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatCityTime(createdAt, language)}
          </Text>
        </Column>
        <StatusBadge status={status} />
      </Row>
    </Card>
  );
}

export function FeedCardSkeleton(): ReactElement {
  return (
    <Card isFlush>
      <View style={[styles.photo, { backgroundColor: useColors().border }]} />
      <Row justify="space-between" style={styles.details}>
        <Column gap="sm">
          <SkeletonBlock width={88} height={18} />
          <SkeletonBlock width={56} height={14} />
        </Column>
        <SkeletonBlock width={96} height={26} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.9, borderRadius: 0 },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
