import { radius, spacing } from '@civic/theme';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

/** `isFlush` removes the padding and clips the content, for photos and maps that reach the card's edge. */
export function Card({ isFlush, style, ...props }: ViewProps & { isFlush?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isFlush && styles.flush, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return <Touchable style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  flush: { gap: 0, padding: 0, overflow: 'hidden' },
}));
