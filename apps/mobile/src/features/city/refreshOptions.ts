import { millisecondsInMinute } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';

/** Query options that say when cached city information is requested again. */
export interface RefreshOptions {
  enabled: boolean;
  staleTime: number;
}

/** Refreshes data that is over a minute old whenever the calling screen comes into view. */
export function useScreenRefreshOptions(): RefreshOptions {
  return { enabled: useIsFocused(), staleTime: millisecondsInMinute };
}
