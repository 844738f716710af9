// Runs first in `npm run dev` and `npm test`, so that an unreachable PostgreSQL gives one short message.
import { exitOnStartupError } from '../src/StartupError';
import { runMaintenanceStatement } from './databases';
import { readDevSettings } from './settings';

async function main(): Promise<void> {
  await runMaintenanceStatement(readDevSettings().DATABASE_URL, 'select 1');
}

await main().catch(exitOnStartupError);
