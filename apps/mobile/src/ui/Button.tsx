import { type ColorName, MIN_TOUCH_TARGET, radius, spacing } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';
import { useIsNarrowWindow } from './windowSize';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

const BUTTON_COLORS: Record<ButtonVariant | 'disabled', { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
  disabled: { foreground: 'textMuted', background: 'surfaceMuted' },
};

/** With large text the label needs the icon's room. */
const MIN_ICON_WINDOW_WIDTH = 240;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: Icon;
  /** For buttons inside cards and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon: ButtonIcon, isCompact, isDisabled, isBusy, style } = props;
  const colors = useColors();
  const canShowIcon = !useIsNarrowWindow(MIN_ICON_WINDOW_WIDTH);
  const { foreground, background } = BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && canShowIcon && ButtonIcon && (
        <ButtonIcon size={isCompact ? 18 : 20} weight="bold" color={colors[foreground]} />
      )}
      <Text variant={isCompact ? 'label' : 'button'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md },
});
