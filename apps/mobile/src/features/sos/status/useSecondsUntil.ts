import { millisecondsInSecond } from 'date-fns/constants';
import { useDeviceServices } from '../../../device/deviceServices';
import { useNow } from '../../../device/useNow';

/** Counts the whole seconds until `deadlineMs` down to 0. */
export function useSecondsUntil(deadlineMs: number): number {
  const { clock } = useDeviceServices();
  // Only the render that each tick causes is used: a tick's time can be older than a deadline that was set since.
  useNow(millisecondsInSecond / 2);
  return Math.max(0, Math.ceil((deadlineMs - clock.now().getTime()) / millisecondsInSecond));
}
