import type { Clock, Connection } from '@civic/contract';
import { createContext, use, useEffect, useState } from 'react';
import type { Alarm } from './features/sos/live/alarm';

const DEFAULT_TICK_MS = 15_000;

interface Services {
  connection: Connection;
  clock: Clock;
  alarm: Alarm;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

/** Returns the injected clock's time, and renders the caller again every `tickMs`. */
export function useNow(tickMs = DEFAULT_TICK_MS): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), tickMs);
    return () => clearInterval(timer);
  }, [clock, tickMs]);
  return now;
}
