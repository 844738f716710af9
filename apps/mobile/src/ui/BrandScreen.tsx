import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LightStatusBar } from './LightStatusBar';
import { useScrollContentStyle } from './Screen';
import { createThemedStyles } from './theme';
import { useRefreshControl } from './useRefreshControl';

interface BrandScreenProps {
  /** Drawn on the brand colour. It scrolls with the content. */
  banner: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The layout of Welcome and Home. */
export function BrandScreen({ banner, footer, onRefresh, children }: BrandScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const contentStyle = useScrollContentStyle();
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={[styles.banner, { height: insets.top }]} />
      <ScrollView refreshControl={refreshControl} bounces={onRefresh !== undefined}>
        <View style={styles.banner}>{banner}</View>
        <View style={contentStyle}>{children}</View>
      </ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { backgroundColor: colors.header },
}));
