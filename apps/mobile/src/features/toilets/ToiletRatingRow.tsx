import { RATING_VALUES } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Meter } from '../../ui/charts/Meter';
import { Column, Row } from '../../ui/layout';
import { SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useScreenRefreshOptions } from '../city/refreshOptions';
import { useToiletRatingsQuery } from './toiletRatings';

export function ToiletRatingRow({ toiletId, onRate }: { toiletId: string; onRate: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="lg">
      <Column isFlexible>
        <AverageRating toiletId={toiletId} />
      </Column>
      <Button isCompact variant="secondary" icon={StarIcon} label={t('toilets.rate')} onPress={onRate} />
    </Row>
  );
}

function AverageRating({ toiletId }: { toiletId: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { data: ratings, isPending } = useToiletRatingsQuery(useScreenRefreshOptions());
  if (isPending) return <SkeletonBlock width={120} height={20} />;

  const rating = ratings?.[toiletId];
  if (!rating?.averageRating)
    return <Text color="textMuted">{t(ratings ? 'toilets.unrated' : 'toilets.ratingUnavailable')}</Text>;
  const averageText = rating.averageRating.toFixed(1);
  const countText = t('toilets.ratingCount', { count: rating.ratingCount });

  return (
    <Column gap="xs" accessible aria-label={`${t('toilets.average', { average: averageText })}, ${countText}`}>
      <Row canWrap style={{ columnGap: spacing.sm }}>
        <StarIcon size={18} weight="fill" color={colors.rating} />
        <Text variant="heading">{averageText}</Text>
        <Text variant="caption" color="textMuted">
          {countText}
        </Text>
      </Row>
      <Meter fraction={rating.averageRating / RATING_VALUES.length} fill={colors.rating} />
    </Column>
  );
}
