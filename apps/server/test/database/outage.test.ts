import { getCurrentUser } from '@civic/contract';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { runMaintenanceStatement } from '../../dev/databases';
import { createDatabase } from '../../src/database/connection';
import { isDatabaseUnavailable } from '../../src/database/errors';
import { startDatabaseProxy } from '../support/databaseProxy';
import { fetchRaw } from '../support/http';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';

/** Refuses new connections to the test database and terminates the open ones. Returns a function that undoes it. */
async function startDatabaseOutage(databaseUrl) {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  function endOutage() {
    return runMaintenanceStatement(databaseUrl, `alter database ${databaseName} allow_connections true`);
  }
  onTestFinished(endOutage);
  await runMaintenanceStatement(databaseUrl, `alter database ${databaseName} allow_connections false`);
  await runMaintenanceStatement(
    databaseUrl,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${databaseName}'`,
  );
  return endOutage;
}

test('reports readiness while the database is reachable', async ({ testServer }) => {
  expect((await fetchRaw(testServer.guestConnection, '/readyz')).status).toBe(200);
});

test.for([
  ['/healthz', 200],
  ['/readyz', 503],
  ['/me', 503],
])('answers GET %s with %i during a database outage', async ([path, expectedStatus], { testServer, databaseUrl }) => {
  const { connection } = await createCitizen(testServer);

  await startDatabaseOutage(databaseUrl);

  expect((await fetchRaw(connection, path)).status).toBe(expectedStatus);
});

test('recovers after a database outage', async ({ testServer, databaseUrl }) => {
  const { connection, uid } = await createCitizen(testServer);
  const endOutage = await startDatabaseOutage(databaseUrl);

  await endOutage();

  await expect(getCurrentUser(connection)).resolves.toMatchObject({ uid });
});

test('replaces a connection that stops answering without closing', async ({ testServer, databaseUrl }) => {
  const databaseProxy = await startDatabaseProxy(databaseUrl);
  const database = createDatabase(databaseProxy.url, testServer.logger, { poolSize: 1, statementTimeoutMs: 2_000 });
  onTestFinished(() => databaseProxy.stop().then(() => database.destroy()));
  void databaseProxy.interceptReply((reply) => reply.includes('SELECT'));

  await expect(sql`select`.execute(database)).rejects.toSatisfy(isDatabaseUnavailable);

  await expect(sql`select`.execute(database)).resolves.toMatchObject({ rows: [{}] });
});
