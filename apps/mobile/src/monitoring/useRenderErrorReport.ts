import { useEffect, useEffectEvent } from 'react';
import { useDeviceServices } from '../device/deviceServices';
import { useRoutePattern } from './useRoutePattern';

/** Reports an error that a boundary has caught. It flushes at once, because the next launch may fail in the same way. */
export function useRenderErrorReport(error: Error): void {
  const { eventReporter } = useDeviceServices();
  // A screen that fails in its first render has not been recorded as the current one.
  const route = useRoutePattern();

  const reportError = useEffectEvent((caughtError: Error) => {
    eventReporter?.recordCrash('render', caughtError, route);
    eventReporter?.flushEvents();
  });

  useEffect(() => reportError(error), [error]);
}
