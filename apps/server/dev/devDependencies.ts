import { DEFAULT_CITY_CONFIG } from '@civic/contract';
import type { Dependencies } from '../src/dependencies';
import { CONSOLE_DIRECTORY } from '../src/paths';
import { createFakeGrievanceSystem } from './fakes/fakeGrievanceSystem';
import type { Outages } from './fakes/outages';

export interface DevDependencies extends Dependencies {
  outages: Outages;
}

type DevOptions = Pick<Dependencies, 'database' | 'clock' | 'logger' | 'photoDirectory'> & { mapTileUrl?: string };

/** Builds the server's dependencies with a fake for each city system. */
export function createDevDependencies({ mapTileUrl, ...infrastructure }: DevOptions): DevDependencies {
  const outages: Outages = {};
  return {
    ...infrastructure,
    cityConfig: {
      ...DEFAULT_CITY_CONFIG,
      smsLine: '+910000000000',
      paymentUrl: 'https://pay.example.org/',
      mapTileUrl: mapTileUrl ?? null,
    },
    consoleDirectory: CONSOLE_DIRECTORY,
    isCookieSecure: false,
    outages,
    grievanceSystem: createFakeGrievanceSystem(infrastructure.database, outages),
  };
}
