// The server process of the phone tests and the end-to-end tests: demo data in a temporary database, on a free
// loopback port. It sends its address to the parent process, and removes its data when the parent disconnects.
import { systemClock } from '@civic/contract';
import closeWithGrace from 'close-with-grace';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { createTemporaryDatabase } from '../../dev/databases';
import { startDevServer } from '../../dev/startDevServer';
import { createDatabase } from '../../src/database/connection';
import { startHttpServer } from '../../src/http/httpServer';
import { exitOnStartupError } from '../../src/StartupError';
import { createOfficial } from './users';

const database = await createTemporaryDatabase().catch(exitOnStartupError);
const photoDirectory = await mkdtemp(path.join(tmpdir(), 'civic-photos-'));
const server = await startDevServer({
  databaseUrl: database.url,
  photoDirectory,
  logLevel: 'error',
  port: 0,
  host: '127.0.0.1',
});

// The API cannot create officials, so any request to this second server creates one and returns the username.
const factoryDatabase = createDatabase(database.url, pino({ level: 'silent' }));
const officialFactory = await startHttpServer(
  async (_request, response) => {
    const { passwordHash } = await factoryDatabase
      .selectFrom('users')
      .select('passwordHash')
      .where('username', '=', 'officer')
      .executeTakeFirstOrThrow();
    response.end(
      (await createOfficial({ database: factoryDatabase, clock: systemClock }, { passwordHash, wardNos: [18] }))
        .username,
    );
  },
  { port: 0, host: '127.0.0.1' },
);

const { close } = closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  await Promise.all([server.stop(), officialFactory.stop(), factoryDatabase.destroy()]);
  await database.drop();
  await rm(photoDirectory, { recursive: true });
});
process.once('disconnect', close);
process.send({
  url: `http://127.0.0.1:${server.port}`,
  officialFactoryUrl: `http://127.0.0.1:${officialFactory.port}`,
});
