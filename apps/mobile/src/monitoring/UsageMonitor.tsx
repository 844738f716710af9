import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '../device/deviceServices';
import { useOptionalSosAccount } from '../features/sos/useSos';
import { useRoutePattern } from './useRoutePattern';

/** Records each screen, and flushes the events at launch and when the app enters the background. */
export function UsageMonitor(): null {
  const { eventReporter } = useDeviceServices();
  const sosSender = useOptionalSosAccount()?.sosSender;
  const route = useRoutePattern();

  // On a weak network a batch would compete with an alert.
  const flushUnlessSosIsRunning = useEffectEvent(() => {
    if (route.startsWith('/sos-') || sosSender?.hasUnsentRequest()) eventReporter?.saveEvents();
    else eventReporter?.flushEvents();
  });

  useEffect(() => {
    flushUnlessSosIsRunning();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') flushUnlessSosIsRunning();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => eventReporter?.recordScreen(route), [eventReporter, route]);

  return null;
}
