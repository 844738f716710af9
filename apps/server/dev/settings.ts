import { config as loadEnvFile } from 'dotenv';
import { fileURLToPath } from 'node:url';
import type * as z from 'zod';
import { readSettings, settingsSchema } from '../src/config';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/civic_dev';
const ENV_FILE_PATH = fileURLToPath(new URL('../../../.env', import.meta.url));

const devSettingsSchema = settingsSchema.pick({ PORT: true, MAP_TILE_URL: true }).extend({
  DATABASE_URL: settingsSchema.shape.DATABASE_URL.default(DEFAULT_DATABASE_URL),
  // Request logs would scroll the addresses and the QR code out of the terminal.
  LOG_LEVEL: settingsSchema.shape.LOG_LEVEL.unwrap().default('warn'),
});

/** Reads the environment and, for variables that it lacks, the repository's optional .env file. */
export function readDevSettings(): z.infer<typeof devSettingsSchema> {
  loadEnvFile({ path: ENV_FILE_PATH, quiet: true });
  return readSettings(devSettingsSchema);
}
