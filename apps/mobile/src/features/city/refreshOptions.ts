import { millisecondsInMinute } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';

/** Query options that control when cached city information is refetched. */
export interface RefreshOptions {
  enabled: boolean;
  staleTime: number;
}

/** Refetches data that is over a minute old whenever the calling screen gains focus. */
export function useScreenRefreshOptions(): RefreshOptions {
  return { enabled: useIsFocused(), staleTime: millisecondsInMinute };
}
