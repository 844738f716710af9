import { spacing } from '@civic/theme';
import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useColors } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes an equal share of the parent's free space. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: StackProps): ReactElement {
  const layoutStyle = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({ align = 'center', canWrap, style, ...props }: StackProps & { canWrap?: boolean }): ReactElement {
  return (
    <Column align={align} style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]} {...props} />
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
