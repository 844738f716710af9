import type { CityConfig, Clock } from '@civic/contract';
import type { Logger } from 'pino';
import type { Database } from './database/connection';
import type { GrievanceSystem } from './integrations/grievanceSystem';

/** Everything that routes and jobs need from outside. Only entry points construct it. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  cityConfig: CityConfig;
  /** An absolute path on a volume that every instance shares. */
  photoDirectory: string;
  /** The absolute path of the built console. */
  consoleDirectory: string;
  /** Whether browsers send the console's session cookie over HTTPS only. */
  isCookieSecure: boolean;
  grievanceSystem: GrievanceSystem;
}
