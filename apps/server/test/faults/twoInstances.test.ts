import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { dropSchemas } from '../support/emptyDatabase';
import { createCitizen } from '../support/users';
import { buildReports, expectForwardedOnce, PROCESS_TEST_TIMEOUT_MS, sendReports, test } from './deployment';

vi.setConfig({ testTimeout: PROCESS_TEST_TIMEOUT_MS });

test('applies each migration once if two instances start on an empty database', async ({
  testServer,
  databaseUrl,
  deployment,
}) => {
  const { startInstance } = deployment;
  await dropSchemas(databaseUrl);

  const instances = await Promise.all([startInstance(), startInstance()]);

  const logEntries = instances.flatMap((instance) => instance.logEntries);
  const { rows } = await sql`select name from kysely_migration order by name`.execute(testServer.database);
  expect(logEntries.flatMap(({ migrationName }) => migrationName ?? [])).toEqual(rows.map(({ name }) => name));
});

test('forwards once each report of a backlog that both instances received', async ({ testServer, deployment }) => {
  const { citySystems, startInstance } = deployment;
  const instances = await Promise.all([startInstance(), startInstance()]);
  const citizen = await createCitizen(testServer);
  const backlog = Array.from({ length: 10 }, buildReports);
  citySystems.state = 'down';
  await Promise.all(
    backlog.flatMap((reports) => instances.map((instance) => sendReports(instance.getConnection(citizen), reports))),
  );

  citySystems.state = 'up';

  await expectForwardedOnce(testServer, citySystems, ...backlog);
});
