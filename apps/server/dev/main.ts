import closeWithGrace from 'close-with-grace';
import { fileURLToPath } from 'node:url';
import { exitOnStartupError } from '../src/StartupError';
import { createDatabaseIfMissing } from './databases';
import { readDevSettings } from './settings';
import { startDevServer } from './startDevServer';

const PHOTO_DIRECTORY = fileURLToPath(new URL('../../../.data/photos', import.meta.url));

async function main(): Promise<void> {
  const settings = readDevSettings();
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const server = await startDevServer({
    databaseUrl: settings.DATABASE_URL,
    photoDirectory: PHOTO_DIRECTORY,
    logLevel: settings.LOG_LEVEL,
    port: settings.PORT,
    mapTileUrl: settings.MAP_TILE_URL,
  });
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await server.stop();
  });
  console.log(`API listening on http://localhost:${server.port}`);
}

await main().catch(exitOnStartupError);
