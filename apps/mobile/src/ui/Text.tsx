import { type ColorName, type TextVariant, typography } from '@civic/theme';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { containsTelugu, getFontFamily } from './fonts';
import { useColors } from './theme';

/** For text in a bar that does not scroll, which would otherwise leave little room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
/** Large text grows less than body text, so that a long word still fits on a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.5, heading: 2 };

interface TextProps extends NativeTextProps {
  children: string;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Text that a user typed can be in any script, so its font decides the line height. */
  isUserText?: boolean;
}

export function Text({
  children,
  variant = 'body',
  color = 'text',
  align,
  isUserText,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const { fontSize, fontWeight, lineHeight, teluguLineHeight } = typography[variant];
  const scriptLineHeight = containsTelugu(children) ? teluguLineHeight : lineHeight;
  const textStyle = {
    fontFamily: getFontFamily(children, fontWeight),
    fontSize,
    lineHeight: isUserText ? undefined : scriptLineHeight,
    color: colors[color],
    textAlign: align,
    flexShrink: 1,
  };
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALES[variant]} style={[textStyle, style]} {...props}>
      {children}
    </NativeText>
  );
}
