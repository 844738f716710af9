import { DEFAULT_CITY_CONFIG } from '@civic/contract';
import { createLiveEvents } from '../src/database/liveEvents';
import type { Dependencies } from '../src/dependencies';
import { createReservedDatabase } from '../src/features/sos/reservedPool';
import { addCallRecording } from '../src/features/systemStatus/addCallRecording';
import { CONSOLE_DIRECTORY } from '../src/paths';
import { createFakeCommandCentre } from './fakes/fakeCommandCentre';
import type { FakeContext } from './fakes/fakeContext';
import { createFakeGrievanceSystem } from './fakes/fakeGrievanceSystem';
import { createFakeMailer, type FakeMailer } from './fakes/fakeMailer';
import { createFakePortal } from './fakes/fakePortal';
import { createFakePushService, type FakePushService } from './fakes/fakePushService';
import { createFakeSensorFeed } from './fakes/fakeSensorFeed';
import { createFakeTaxSystem } from './fakes/fakeTaxSystem';

export interface DevDependencies extends Dependencies, FakeContext {
  mailer: FakeMailer;
  pushService: FakePushService;
}

interface DevOptions extends Pick<Dependencies, 'database' | 'clock' | 'logger' | 'photoDirectory'> {
  databaseUrl: string;
  mapTileUrl?: string;
}

/** Builds the server's dependencies with a fake for each city system. */
export function createDevDependencies({
  databaseUrl,
  photoDirectory,
  mapTileUrl,
  ...infrastructure
}: DevOptions): DevDependencies {
  const context: FakeContext = { ...infrastructure, outages: {} };
  return addCallRecording({
    ...context,
    reservedDatabase: createReservedDatabase(databaseUrl, context.logger),
    liveEvents: createLiveEvents(databaseUrl, context.logger),
    cityConfig: {
      ...DEFAULT_CITY_CONFIG,
      smsLine: '+910000000000',
      paymentUrl: 'https://pay.example.org/',
      mapTileUrl: mapTileUrl ?? null,
    },
    photoDirectory,
    consoleDirectory: CONSOLE_DIRECTORY,
    isCookieSecure: false,
    trustedProxyCount: 0,
    commandCentre: createFakeCommandCentre(context),
    grievanceSystem: createFakeGrievanceSystem(context),
    mailer: createFakeMailer(context),
    portal: createFakePortal(context),
    pushService: createFakePushService(context),
    sensorFeed: createFakeSensorFeed(context),
    taxSystem: createFakeTaxSystem(context),
  });
}
