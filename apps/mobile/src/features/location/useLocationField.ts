import { getDistanceM, MAX_ACCURATE_RADIUS_M } from '@civic/contract/phone';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import type { LocationFix } from '../../device/location';
import type { ChosenLocation } from './chosenLocation';
import { type CurrentLocation, useCurrentLocation } from './useCurrentLocation';

interface LocationFieldState {
  value: ChosenLocation | null;
  onChange: (location: ChosenLocation) => void;
  currentLocation: CurrentLocation;
}

/** Binds the `location` field of the surrounding FormProvider. A GPS fix fills it, and never replaces a pin. */
export function useLocationField(): LocationFieldState {
  const { value, onChange } = useController<{ location: ChosenLocation | null }, 'location'>({
    name: 'location',
  }).field;
  const currentLocation = useCurrentLocation();
  const { fix, isLocating } = currentLocation;
  useEffect(() => {
    // While locating, `fix` can be an older one that another screen took.
    if (fix && !isLocating && (!value || isRefinement(fix, value))) onChange({ ...fix, source: 'gps' });
  }, [fix, isLocating, value, onChange]);
  return { value, onChange, currentLocation };
}

/** Whether `fix` is a more accurate reading of the inaccurate GPS position `location`. */
function isRefinement(fix: LocationFix, location: ChosenLocation): boolean {
  if (location.source !== 'gps') return false;
  const radiusM = location.accuracyM ?? Infinity;
  return (
    radiusM > MAX_ACCURATE_RADIUS_M &&
    (fix.accuracyM ?? Infinity) < radiusM &&
    getDistanceM(fix, location) <= 2 * radiusM
  );
}
