import { type Rating, RATING_VALUES } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from './layout';
import { useColors } from './theme';
import { Touchable } from './Touchable';

interface StarPickerProps {
  /** The group's name for screen readers. */
  label: string;
  size: number;
  value: number | null;
  onChange: (value: Rating) => void;
}

export function StarPicker({ label, size, value, onChange }: StarPickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Row role="radiogroup" aria-label={label} justify="center">
      {RATING_VALUES.map((starCount) => {
        const isFilled = value !== null && starCount <= value;
        return (
          <Touchable
            key={starCount}
            role="radio"
            aria-checked={starCount === value}
            aria-label={t('rating.starCount', { count: starCount })}
            onPress={() => onChange(starCount)}
            style={{ padding: spacing.sm }}
          >
            <StarIcon size={size} weight={isFilled ? 'fill' : 'regular'} color={colors.rating} />
          </Touchable>
        );
      })}
    </Row>
  );
}
