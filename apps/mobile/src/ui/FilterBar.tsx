import { spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Keeps filters on one line, which scrolls sideways into the screen's margins. */
export function FilterBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.lg },
  barContent: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
