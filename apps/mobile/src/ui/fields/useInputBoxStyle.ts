import { radius, spacing } from '@civic/theme';
import type { ViewStyle } from 'react-native';
import { useColors } from '../theme';

/** The outline of a text or select field. The padding offsets the thicker border, so the content does not move. */
export function useInputBoxStyle({ isFocused, hasError }: { isFocused: boolean; hasError: boolean }): ViewStyle {
  const colors = useColors();
  const borderWidth = isFocused || hasError ? 2 : 1;
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  return {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg - borderWidth,
    paddingRight: 4 - borderWidth,
    paddingVertical: 2 - borderWidth,
    borderWidth,
    borderRadius: radius.control,
    borderColor: hasError ? colors.danger : validBorderColor,
    backgroundColor: colors.surface,
  };
}
