import { spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollDividers } from './ScrollDividers';
import { useColors } from './theme';
import { useRefreshControl } from './useRefreshControl';
import { useScrollReset } from './useScrollReset';

interface ScreenProps {
  header?: ReactNode;
  /** An ActionBar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose content does its own scrolling, such as a list or a map. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: useColors().background }]}>
      {header}
      <View style={styles.fill}>{children}</View>
      {footer}
    </View>
  );
}

export interface ScrollScreenProps extends ScreenProps {
  onRefresh?: () => Promise<unknown>;
  /** A change scrolls the content to its top. */
  scrollResetKey?: string;
}

export function ScrollScreen({ onRefresh, scrollResetKey, children, ...screenProps }: ScrollScreenProps): ReactElement {
  const scrollRef = useScrollReset(scrollResetKey);
  const refreshControl = useRefreshControl(onRefresh);
  const contentStyle = useScrollContentStyle();
  return (
    <Screen {...screenProps}>
      <ScrollDividers hasFooter={Boolean(screenProps.footer)} paddingBottom={contentStyle.paddingBottom}>
        {(scrollProps) => (
          <ScrollView
            {...scrollProps}
            ref={scrollRef}
            contentContainerStyle={contentStyle}
            refreshControl={refreshControl}
            // A sheet is a descendant of this view, which would otherwise take the first tap to close the keyboard.
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        )}
      </ScrollDividers>
    </Screen>
  );
}

/** The margins and spacing of a screen's scrolling content, clear of the home indicator. */
export function useScrollContentStyle(): ViewStyle & { paddingBottom: number } {
  return { ...styles.content, paddingBottom: spacing.xxl + useSafeAreaInsets().bottom };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
