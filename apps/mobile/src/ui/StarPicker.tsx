import { RATING_VALUES, type ToiletFeedbackRequest } from '@civic/contract';
import { spacing } from '@civic/theme';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export type StarCount = ToiletFeedbackRequest['rating'];

export function StarPicker({
  value,
  onChange,
}: {
  value: StarCount | null;
  onChange: (value: StarCount) => void;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Column align="center">
      <Row role="radiogroup" aria-label={t('toilets.question')}>
        {RATING_VALUES.map((starCount) => {
          const isFilled = value !== null && starCount <= value;
          return (
            <Touchable
              key={starCount}
              role="radio"
              aria-checked={starCount === value}
              aria-label={t('toilets.starCount', { count: starCount })}
              onPress={() => onChange(starCount)}
              style={{ padding: spacing.sm }}
            >
              <StarIcon
                size={40}
                weight={isFilled ? 'fill' : 'regular'}
                color={isFilled ? colors.rating : colors.inputBorder}
              />
            </Touchable>
          );
        })}
      </Row>
      <Text variant="bodyStrong" color={value ? 'text' : 'textMuted'} align="center">
        {value ? t(`toilets.ratingNames.stars${value}`) : t('toilets.question')}
      </Text>
    </Column>
  );
}
