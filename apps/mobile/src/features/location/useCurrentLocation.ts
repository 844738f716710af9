import { useQuery } from '@tanstack/react-query';
import { useDeviceServices } from '../../device/deviceServices';
import type { LocationFix, LocationService } from '../../device/location';
import { requestPermissionOnce } from '../../device/permission';

const FIX_TIMEOUT_MS = 15_000;

export type LocationFailure = 'denied' | 'blocked' | 'disabled' | 'timeout';
type LocationResult = { fix: LocationFix; failure?: undefined } | { fix?: undefined; failure: LocationFailure };

export interface CurrentLocation {
  fix: LocationFix | undefined;
  /** Undefined while locating, and once there is a fix. */
  failure: LocationFailure | undefined;
  isLocating: boolean;
  /** Shows the dialog or settings page that removes `failure`, if any, and takes a new fix. */
  requestFix: () => Promise<LocationFix | undefined>;
}

/** Takes a fix at mount, and asks for the permission if the user has never been asked. */
export function useCurrentLocation(): CurrentLocation {
  const { location, system } = useDeviceServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['currentLocation'],
    queryFn: () => locateDevice(location),
    // A position is never persisted, and never reused after its screen has closed.
    gcTime: 0,
    refetchOnReconnect: false,
    // The user may be returning from the system settings.
    refetchOnWindowFocus: (query) => (query.state.data?.failure ? 'always' : false),
  });

  async function requestFix(): Promise<LocationFix | undefined> {
    if (data?.failure === 'denied') await location.requestPermission();
    if (data?.failure === 'blocked') await system.openSettings();
    if (data?.failure === 'disabled') await location.promptToEnable();
    return (await refetch()).data?.fix;
  }

  return { fix: data?.fix, failure: isFetching ? undefined : data?.failure, isLocating: isFetching, requestFix };
}

async function locateDevice(location: LocationService): Promise<LocationResult> {
  const permission = await requestPermissionOnce(location);
  if (permission !== 'granted') return { failure: permission === 'blocked' ? 'blocked' : 'denied' };
  if (!(await location.isEnabled())) return { failure: 'disabled' };
  const fix = await location.getCurrentFix(FIX_TIMEOUT_MS);
  return fix ? { fix } : { failure: 'timeout' };
}
