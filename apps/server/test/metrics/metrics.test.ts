import { acknowledgeSosAlert } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { createDevDependencies } from '../../dev/devDependencies';
import { readSettings, settingsSchema } from '../../src/config';
import { createApp } from '../../src/createApp';
import { createDatabase } from '../../src/database/connection';
import { startMetricsServer } from '../../src/features/metrics/metricsServer';
import { startServer } from '../../src/startServer';
import { createRegisteredComplaint } from '../support/complaints';
import { createSentAlert } from '../support/sos';
import { test } from '../support/testServer';
import { createRefusedComplaint } from '../systemStatus/support';

const LOOPBACK_ADDRESS = { host: '127.0.0.1', port: 0 };

async function fetchMetricLines(port) {
  return (await (await fetch(`http://127.0.0.1:${port}/metrics`)).text()).split('\n');
}

async function scrapeMetrics(dependencies) {
  const metricsServer = await startMetricsServer(dependencies, LOOPBACK_ADDRESS);
  return fetchMetricLines(metricsServer.port).finally(metricsServer.stop);
}

async function startInstance({ clock, logger, photoDirectory }, databaseUrl) {
  const database = createDatabase(databaseUrl, logger);
  const dependencies = createDevDependencies({ database, databaseUrl, clock, logger, photoDirectory });
  const app = createApp(dependencies);
  const server = await startServer({
    app,
    dependencies,
    databaseUrl,
    ...LOOPBACK_ADDRESS,
    metricsAddress: LOOPBACK_ADDRESS,
  });
  onTestFinished(server.stop);
  return server;
}

test('has no port and a loopback host by default', () => {
  const settings = readSettings(settingsSchema.pick({ METRICS_PORT: true, METRICS_HOST: true }), { METRICS_PORT: '' });

  expect(settings).toEqual({ METRICS_HOST: '127.0.0.1' });
});

test("serves no metrics on the API's port", async ({ testServer, databaseUrl }) => {
  const { port } = await startInstance(testServer, databaseUrl);

  expect((await fetch(`http://127.0.0.1:${port}/metrics`)).status).toBe(404);
});

test('labels request durations with the route pattern, never the URL', async ({ testServer, databaseUrl }) => {
  const { port, metricsPort } = await startInstance(testServer, databaseUrl);

  for (const path of [`/complaints/${randomUUID()}`, `/complaints/${randomUUID()}`, '/9000000017']) {
    await (await fetch(`http://127.0.0.1:${port}${path}`)).text();
  }

  const lines = await fetchMetricLines(metricsPort);
  expect(lines.filter((line) => line.startsWith('civic_http_request_duration_seconds_count'))).toEqual([
    'civic_http_request_duration_seconds_count{method="GET",route="/complaints/:id",status="401"} 2',
    'civic_http_request_duration_seconds_count{method="GET",route="other",status="404"} 1',
  ]);
});

test("reports a system's failure and backlog", async ({ testServer }) => {
  await createRefusedComplaint(testServer);
  testServer.outages.grievance = true;
  await createRegisteredComplaint(testServer);
  await createRegisteredComplaint(testServer);
  testServer.clock.advanceBy({ minutes: 5 });

  expect(await scrapeMetrics(testServer)).toEqual(
    expect.arrayContaining([
      'civic_system_failing{system="grievance"} 1',
      'civic_deliveries_waiting{system="grievance"} 2',
      'civic_deliveries_oldest_age_seconds{system="grievance"} 300',
      'civic_deliveries_failed{system="grievance"} 1',
    ]),
  );
});

test('reports the age of the oldest unacknowledged alert', async ({ testServer }) => {
  const { operator, alert } = await createSentAlert(testServer);
  await acknowledgeSosAlert(operator.connection, alert.id);
  testServer.clock.advanceBy({ seconds: 100 });
  await createSentAlert(testServer);
  testServer.clock.advanceBy({ seconds: 45 });
  await createSentAlert(testServer);

  expect(await scrapeMetrics(testServer)).toContain('civic_sos_oldest_unacknowledged_age_seconds 45');
});

test('reports only the process and the outage if the database cannot be read', async ({ testServer, databaseUrl }) => {
  const database = createDatabase(`${databaseUrl}_absent`, testServer.logger);
  onTestFinished(() => database.destroy());

  const lines = await scrapeMetrics({ ...testServer, database });

  expect(lines.filter((line) => line.startsWith('civic_'))).toEqual(['civic_database_up 0']);
  expect(lines).toContainEqual(expect.stringMatching(/^process_resident_memory_bytes \d+/));
});

test('names its own setting if the port is in use', async ({ testServer }) => {
  const port = Number(new URL(testServer.guestConnection.baseUrl).port);

  await expect(startMetricsServer(testServer, { ...LOOPBACK_ADDRESS, port })).rejects.toThrow('Set METRICS_PORT');
});
