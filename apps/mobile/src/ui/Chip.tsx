import { MIN_TOUCH_TARGET, radius, spacing } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { Row } from './layout';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { Touchable } from './Touchable';
import { useIsNarrowWindow } from './windowSize';

interface Option<Value> {
  value: Value;
  label: string;
}

export interface OptionGroupProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  icon?: Icon;
  /** If undefined, the chip is a button instead of a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon: ChipIcon, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isNarrowWindow = useIsNarrowWindow();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Row
        gap="xs"
        justify="center"
        style={[styles.chip, isNarrowWindow && styles.narrowChip, isSelected && styles.selected]}
      >
        {ChipIcon && <ChipIcon size={16} weight="bold" color={colors[color]} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} canWrap style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { columnGap: spacing.sm, flexShrink: 1 },
  touchTarget: { minHeight: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    minHeight: 38,
    minWidth: MIN_TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrowChip: { paddingHorizontal: 10 },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));
