import { type ReactElement, useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useDeviceServices } from '../device/deviceServices';
import { useColors } from './theme';

/** Returns a pull-to-refresh control that spins for the user's own refresh, not for background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { RefreshControl } = useDeviceServices();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.primaryTint}
    />
  );
}
