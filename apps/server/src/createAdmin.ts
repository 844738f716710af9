import { officialRequestSchema, systemClock } from '@civic/contract';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { readSettings, settingsSchema } from './config';
import { checkConnection, createDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import {
  ADMINISTRATOR_CODE_TTL_MINUTES,
  type AdministratorOptions,
  issueAdministratorCode,
} from './features/officials/issueAdministratorCode';
import { createLogger } from './logger';
import { exitOnStartupError, StartupError } from './StartupError';

const USAGE = `Usage: npm run create-admin -- --username <username> [--name <name> --email <address>]

Creates an official who can manage staff, and prints a code with which they set their password.
If an official has the username, reactivates them and grants that permission instead.
A username has 4 to 20 letters, digits or underscores.`;

const optionsSchema = officialRequestSchema
  .pick({ username: true, name: true, email: true })
  .partial({ name: true, email: true });

function readOptions(): AdministratorOptions {
  try {
    const { values } = parseArgs({
      options: { username: { type: 'string' }, name: { type: 'string' }, email: { type: 'string' } },
    });
    return optionsSchema.parse(values);
  } catch (error) {
    if (!(error instanceof z.ZodError)) throw new StartupError(`${String(error)}\n\n${USAGE}`);
    const optionNames = Object.keys(z.flattenError(error).fieldErrors).map((name) => `--${name}`);
    throw new StartupError(`Missing or invalid: ${optionNames.join(', ')}\n\n${USAGE}`);
  }
}

async function main(): Promise<void> {
  const options = readOptions();
  const databaseUrl = readSettings(settingsSchema.pick({ DATABASE_URL: true })).DATABASE_URL;
  const logger = createLogger('warn', process.stderr);
  await checkConnection(databaseUrl);
  await migrateDatabase(databaseUrl, logger);

  const database = createDatabase(databaseUrl, logger);
  const { email, code } = await issueAdministratorCode({ database, clock: systemClock }, options);
  await database.destroy();
  console.log(`${options.username} can now manage staff, and can add other permissions on the Staff page.
To set the password, open the console, choose "I have a code" and enter:

  Email: ${email}
  Code:  ${code}

The code works once, for ${ADMINISTRATOR_CODE_TTL_MINUTES} minutes. Run this command again for a new one.`);
}

await main().catch(exitOnStartupError);
