import { MAX_ACCURATE_RADIUS_M } from '@civic/contract/phone';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDeviceServices } from '../../device/deviceServices';
import type { LocationFix, LocationService } from '../../device/location';
import {
  type PermissionState,
  requestPermissionOnce,
  requestPermissionOrOpenSettings,
  useIsAskingPermission,
} from '../../device/permission';

/** Without mobile data there is no assisted GPS, and a first fix can take this long. */
const FIX_TIMEOUT_MS = 90_000;
const REFINEMENT_INTERVAL_MS = 5_000;
const MAX_FIX_COUNT = 12;
/** While it is being replaced, an older fix is not shown as the current position. */
const MAX_SHOWN_FIX_AGE_MS = 5 * millisecondsInMinute;

export const RECENT_LOCATION_QUERY_KEY = 'recentLocation';

/** `notAsked` lasts until the user has answered the system's dialog. */
type LocationFailure = 'notAsked' | 'denied' | 'blocked' | 'disabled' | 'timeout';

type LocationResult = { fix: LocationFix; failure?: undefined } | { fix?: undefined; failure: LocationFailure };

export interface CurrentLocation {
  fix: LocationFix | undefined;
  /** Undefined while locating, and once there is a fix. */
  failure: LocationFailure | undefined;
  isLocating: boolean;
  /** Shows the dialog or settings page that removes `failure`, if any, and takes a new fix. */
  requestFix: () => Promise<LocationFix | undefined>;
}

export interface RecentLocationOptions {
  /** An older fix is replaced when the screen comes into view. */
  maxAgeMs: number;
  /** Whether to ask for the permission at mount if the user has never been asked. */
  canAskPermission: boolean;
}

/** Asks for the permission, takes a fix at mount, and takes further ones while that is inaccurate. */
export function useCurrentLocation(): CurrentLocation {
  const { location } = useDeviceServices();
  const isAsking = useIsAskingPermission(location);
  const locationQuery = useQuery({
    queryKey: ['currentLocation'],
    queryFn: async () => locateDevice(location, await requestPermissionOnce(location)),
    // A position is never persisted, and never reused after its screen has closed.
    gcTime: 0,
    refetchOnReconnect: false,
    refetchInterval({ state: { data, dataUpdateCount } }) {
      const isInaccurate = data?.fix !== undefined && (data.fix.accuracyM ?? Infinity) > MAX_ACCURATE_RADIUS_M;
      return isInaccurate && dataUpdateCount < MAX_FIX_COUNT && REFINEMENT_INTERVAL_MS;
    },
    // The user may be returning from the system settings.
    refetchOnWindowFocus: (query) => (query.state.data?.failure ? 'always' : false),
  });
  const state = useLocationState(locationQuery);
  return isAsking ? { ...state, failure: 'notAsked', isLocating: false } : state;
}

/** A fix that the screens which measure distances share. Tabs stay mounted, so it is too old for a form. */
export function useRecentLocation({ maxAgeMs, canAskPermission }: RecentLocationOptions): CurrentLocation {
  const { location, clock } = useDeviceServices();
  const locationQuery = useQuery({
    queryKey: [RECENT_LOCATION_QUERY_KEY],
    queryFn: async () => locateDevice(location, await location.getPermission()),
    enabled: useIsFocused(),
    // A position is never persisted.
    gcTime: 0,
    staleTime: (query) => (query.state.data?.fix ? maxAgeMs : 0),
    refetchOnReconnect: false,
  });
  const { data, refetch } = locationQuery;
  const isPermissionNeeded = canAskPermission && data?.failure === 'notAsked';

  useEffect(() => {
    async function askPermission(): Promise<void> {
      if ((await location.getPermission()) !== 'undetermined') return;
      await location.requestPermission();
      await refetch();
    }
    if (isPermissionNeeded) void askPermission();
  }, [isPermissionNeeded, location, refetch]);

  const state = useLocationState(locationQuery);
  const isOutdated = state.isLocating && clock.now().getTime() - locationQuery.dataUpdatedAt > MAX_SHOWN_FIX_AGE_MS;
  return isOutdated ? { ...state, fix: undefined } : state;
}

function useLocationState({ data, isFetching, refetch }: UseQueryResult<LocationResult>): CurrentLocation {
  const { location, system } = useDeviceServices();

  async function requestFix(): Promise<LocationFix | undefined> {
    if (data?.failure === 'notAsked' || data?.failure === 'denied' || data?.failure === 'blocked')
      await requestPermissionOrOpenSettings(location, system.openSettings);
    if (data?.failure === 'disabled') await location.promptToEnable();
    return (await refetch()).data?.fix;
  }

  return { fix: data?.fix, failure: isFetching ? undefined : data?.failure, isLocating: isFetching, requestFix };
}

async function locateDevice(location: LocationService, permission: PermissionState): Promise<LocationResult> {
  if (permission !== 'granted') return { failure: permission === 'undetermined' ? 'notAsked' : permission };
  if (!(await location.isEnabled())) return { failure: 'disabled' };
  const fix = await location.getCurrentFix(FIX_TIMEOUT_MS);
  return fix ? { fix } : { failure: 'timeout' };
}
