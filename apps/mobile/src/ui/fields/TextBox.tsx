import { spacing, typography } from '@civic/theme';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, useWindowDimensions, View } from 'react-native';
import { getFontFamily } from '../fonts';
import { useColors } from '../theme';
import { useInputBoxStyle } from './useInputBoxStyle';

/** Three lines at 100% text size. */
const MULTILINE_HEIGHT = 92;

export interface TextBoxProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  /** Read by screen readers. */
  label: string;
  value: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text input without a visible label. Forms use TextField. */
export function TextBox({
  label,
  hasError = false,
  leading,
  trailing,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, hasError });
  const multilineStyle = [styles.multiline, { minHeight: MULTILINE_HEIGHT * useWindowDimensions().fontScale }];
  const fontFamily = getFontFamily(inputProps.value || (inputProps.placeholder ?? ''), 400);
  return (
    <View style={boxStyle}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && multilineStyle, { fontFamily, color: colors.text }]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The surrounding box shows the focus, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: spacing.sm,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: 14, textAlignVertical: 'top' },
});
