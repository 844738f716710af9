import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from './deviceServices';

/** Returns the current time, updated every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = 30_000): Date {
  const { clock } = useDeviceServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    const subscription = AppState.addEventListener('change', () => setNow(clock.now()));
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);
  return now;
}
