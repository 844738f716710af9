import { type ColorName, MIN_TOUCH_TARGET } from '@civic/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  /** Any colour but the action colour is also underlined. */
  color?: ColorName;
  /** False if the link has a row of its own, or can wrap to one. */
  isInline?: boolean;
  align?: 'right';
  maxFontSizeMultiplier?: number;
}

/** A secondary action at the end of a row. */
export function TextLink({
  label,
  onPress,
  color = 'primary',
  isInline = true,
  ...textProps
}: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={[styles.touchTarget, isInline && styles.inline]}>
      <Text
        variant="label"
        color={color}
        align={isInline ? 'right' : undefined}
        style={color !== 'primary' && styles.underline}
        {...textProps}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center' },
  inline: { maxWidth: '40%' },
  underline: { textDecorationLine: 'underline' },
});
