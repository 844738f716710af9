import { runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import type { Logger } from 'pino';
import { createJobLogger } from '../jobs/jobLogger';
import { createDatabase } from './connection';
import * as city from './migrations/0001_city';
import * as accounts from './migrations/0002_accounts';
import * as complaints from './migrations/0003_complaints';
import * as bins from './migrations/0004_bins';
import * as sos from './migrations/0005_sos';
import * as identity from './migrations/0006_identity';
import * as tax from './migrations/0007_tax';
import * as health from './migrations/0008_health';
import * as cityInformation from './migrations/0009_city_information';
import * as followThrough from './migrations/0010_follow_through';
import * as queue from './migrations/0011_queue';
import * as cityData from './migrations/0012_city_data';
import * as wardBoundaries from './migrations/0013_ward_boundaries';
import * as officials from './migrations/0014_officials';
import * as overview from './migrations/0015_overview';
import * as systemStatus from './migrations/0016_system_status';
import * as queueIndexes from './migrations/0017_queue_indexes';
import * as teluguText from './migrations/0018_telugu_text';
import * as healthSearch from './migrations/0019_health_search';

/** Applied in the order of their names. A released migration is never edited, renamed or removed. */
const migrations = {
  '0001_city': city,
  '0002_accounts': accounts,
  '0003_complaints': complaints,
  '0004_bins': bins,
  '0005_sos': sos,
  '0006_identity': identity,
  '0007_tax': tax,
  '0008_health': health,
  '0009_city_information': cityInformation,
  '0010_follow_through': followThrough,
  '0011_queue': queue,
  '0012_city_data': cityData,
  '0013_ward_boundaries': wardBoundaries,
  '0014_officials': officials,
  '0015_overview': overview,
  '0016_system_status': systemStatus,
  '0017_queue_indexes': queueIndexes,
  '0018_telugu_text': teluguText,
  '0019_health_search': healthSearch,
};

/** Applies the job queue's and our pending migrations. An advisory lock serialises concurrent calls. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const database = createDatabase(databaseUrl, logger, { statementTimeoutMs: 0 });
  try {
    // Closing the pool releases this session-level lock.
    await sql`select pg_advisory_lock(hashtext('migrateDatabase'))`.execute(database);
    await runMigrations({ connectionString: databaseUrl, logger: createJobLogger(logger) });
    const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(migrations) } });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error) throw new Error('Database migration failed', { cause: error });
    for (const { migrationName } of results) logger.info({ migrationName }, 'Migration applied');
  } finally {
    await database.destroy();
  }
}
