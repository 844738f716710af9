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
}

/** A secondary action at the end of a row. */
export function TextLink({ label, onPress, color = 'primary' }: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.touchTarget}>
      <Text variant="label" color={color} align="right" style={color !== 'primary' && styles.underline}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, maxWidth: '40%', justifyContent: 'center' },
  underline: { textDecorationLine: 'underline' },
});
