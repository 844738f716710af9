import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.7 };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, with press feedback. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...props} />;
}
