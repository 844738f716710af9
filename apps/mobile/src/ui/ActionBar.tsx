import { spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { Notice } from './Notice';
import { Text } from './Text';
import { createThemedStyles } from './theme';

interface ActionBarProps {
  /** A line above the buttons. A disabled button needs one that says what is missing. */
  hint?: string;
  /** Why the latest submission failed. */
  errorMessage?: string;
  /** Draws the buttons directly on the background. */
  isPlain?: boolean;
  children?: ReactNode;
}

/** A screen's main action, fixed above the bottom safe area. */
export function ActionBar({ hint, errorMessage, isPlain, children }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column gap="sm" style={[styles.bar, !isPlain && styles.surface, { paddingBottom: insets.bottom + spacing.md }]}>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      {hint !== undefined && (
        <Text variant="caption" color="textMuted" align="center">
          {hint}
        </Text>
      )}
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  surface: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
}));
