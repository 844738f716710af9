import type { Clock, Connection } from '@civic/contract';
import { createContext, use, useEffect, useState } from 'react';

const CLOCK_TICK_MS = 15_000;

interface Services {
  connection: Connection;
  clock: Clock;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

/** Returns the injected clock's time, and renders the caller again every CLOCK_TICK_MS. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
