import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '../device/deviceServices';
import { useRoutePattern } from './useRoutePattern';

/** Records each screen, and flushes the events at launch and when the app enters the background. */
export function UsageMonitor(): null {
  const { eventReporter } = useDeviceServices();
  const route = useRoutePattern();

  useEffect(() => {
    eventReporter?.flushEvents();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') eventReporter?.flushEvents();
    });
    return () => subscription.remove();
  }, [eventReporter]);

  useEffect(() => eventReporter?.recordScreen(route), [eventReporter, route]);

  return null;
}
