// The server process of the phone tests and the end-to-end tests: demo data in a temporary database, on a free
// loopback port. It sends its address to the parent process, answers each message by restoring the demo data, and
// removes its data when the parent disconnects.
import closeWithGrace from 'close-with-grace';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startDevServer } from '../../dev/startDevServer';
import { exitOnStartupError } from '../../src/StartupError';
import { createRestorableDatabase } from './databaseSnapshot';
import { saveInitialData } from './initialData';
import { lowerHashingCost } from './passwords';

lowerHashingCost();

const database = await createRestorableDatabase().catch(exitOnStartupError);
const photoDirectory = await mkdtemp(path.join(tmpdir(), 'civic-photos-'));
const server = await startDevServer({
  databaseUrl: database.url,
  photoDirectory,
  logLevel: 'error',
  port: 0,
  host: '127.0.0.1',
});

const { close } = closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  await server.stop();
  await database.drop();
  await rm(photoDirectory, { recursive: true });
});
process.once('disconnect', close);

const resetData = await saveInitialData(server.dependencies);
process.on('message', () => resetData().then(() => process.send('dataReset')));
process.send({ url: `http://127.0.0.1:${server.port}` });
