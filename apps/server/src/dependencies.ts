import type { CityConfig, Clock } from '@civic/contract';
import type { Logger } from 'pino';
import type { Database } from './database/connection';
import type { LiveEvents } from './database/liveEvents';
import type { CallRecorder } from './features/systemStatus/callRecorder';
import type { CommandCentre } from './integrations/commandCentre';
import type { GrievanceSystem } from './integrations/grievanceSystem';
import type { Mailer } from './integrations/mailer';
import type { Portal } from './integrations/portal';
import type { PushService } from './integrations/pushService';
import type { SensorFeed } from './integrations/sensorFeed';
import type { TaxSystem } from './integrations/taxSystem';

/** Everything that routes and jobs need from outside. Only entry points construct it. */
export interface Dependencies {
  database: Database;
  /** A pool that only SOS uses, so that an alert never waits for a connection that a slow query holds. */
  reservedDatabase: Database;
  liveEvents: LiveEvents;
  clock: Clock;
  logger: Logger;
  cityConfig: CityConfig;
  /** An absolute path on a volume that every instance shares. */
  photoDirectory: string;
  /** The absolute path of the built console. */
  consoleDirectory: string;
  /** Whether browsers send the console's session cookie over HTTPS only. */
  isCookieSecure: boolean;
  /** The number of reverse proxies whose X-Forwarded-For entries lead to the client's address. */
  trustedProxyCount: number;
  /** The clients below report their calls to it. */
  callRecorder: CallRecorder;
  commandCentre: CommandCentre;
  grievanceSystem: GrievanceSystem;
  mailer: Mailer;
  portal: Portal;
  /** Null if push is not configured. */
  pushService: PushService | null;
  sensorFeed: SensorFeed;
  taxSystem: TaxSystem;
}
