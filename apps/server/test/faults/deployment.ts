import { createComplaint, raiseSosAlert } from '@civic/contract';
import { sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';
import { buildComplaintRequest } from '../support/complaints';
import { startDatabaseProxy } from '../support/databaseProxy';
import { startLoopbackServer } from '../support/loopbackServer';
import { buildSettings, spawnServer, WAIT_OPTIONS } from '../support/productionServer';
import { buildAlertRequest } from '../support/sos';
import { test as serverTest } from '../support/testServer';

/** `deployment` starts production processes on the test server's database. */
export const test = serverTest.extend('deployment', ({ databaseUrl }) => startDeployment(databaseUrl));

async function startDeployment(databaseUrl) {
  const citySystems = await startCitySystems();
  const databaseProxy = await startDatabaseProxy(databaseUrl);
  onTestFinished(databaseProxy.stop);
  const urls = { GRIEVANCE_URL: citySystems.baseUrl, COMMAND_CENTRE_URL: citySystems.baseUrl };
  const settings = await buildSettings(databaseProxy.url, urls);

  async function startInstance() {
    const server = spawnServer(settings);
    const { port } = await server.waitForLog('Server listening');
    return { ...server, getConnection: (user) => ({ ...user.connection, baseUrl: `http://127.0.0.1:${port}` }) };
  }
  return { citySystems, databaseProxy, startInstance };
}

/** Stands in for the grievance system and the command centre. `state` is "up", "down" or "stalled". */
async function startCitySystems() {
  const citySystems = {
    state: 'up',
    /** The idempotency key of each call that got an ID. */
    acceptedKeys: [],
    stalledResponses: [],
    waitForStalledCalls: (callCount) =>
      vi.waitUntil(() => citySystems.stalledResponses.length >= callCount, WAIT_OPTIONS),
  };
  const { baseUrl } = await startLoopbackServer((response) => {
    if (citySystems.state === 'down') return response.writeHead(503).end();
    if (citySystems.state === 'stalled') return citySystems.stalledResponses.push(response);
    const key = response.req.headers['idempotency-key'];
    citySystems.acceptedKeys.push(key);
    response.end(JSON.stringify({ complaintId: getCityId(key), alertId: getCityId(key) }));
  });
  return Object.assign(citySystems, { baseUrl });
}

function getCityId(idempotencyKey) {
  return `CITY-${idempotencyKey}`;
}

/** Returns the requests of one complaint and one alert. */
export function buildReports() {
  return { complaint: buildComplaintRequest(), alert: buildAlertRequest() };
}

export async function sendReports(connection, reports = buildReports()) {
  await Promise.all([createComplaint(connection, reports.complaint), raiseSosAlert(connection, reports.alert)]);
  return reports;
}

/** Production reads the system clock, so this makes every lease, job and job lock one minute older instead. */
export async function backdateByOneMinute({ database }) {
  const forwardLeaseExpiresAt = sql`forward_lease_expires_at - interval '1 minute'`;
  await database.updateTable('complaints').set({ forwardLeaseExpiresAt }).execute();
  await database.updateTable('sosAlerts').set({ forwardLeaseExpiresAt }).execute();
  await sql`
    update graphile_worker._private_jobs
    set run_at = run_at - interval '1 minute', locked_at = locked_at - interval '1 minute'
  `.execute(database);
}

/** Waits until the database holds exactly `reportsList` with the city's IDs, each from one accepted call. */
export async function expectForwardedOnce({ database }, citySystems, ...reportsList) {
  const ids = reportsList.flatMap(({ complaint, alert }) => [complaint.id, alert.id]).sort();
  const query = sql`select id, complaint_id as city_id from complaints union all select id, alert_id from sos_alerts`;

  await expect
    .poll(async () => (await sql`${query} order by id`.execute(database)).rows, WAIT_OPTIONS)
    .toEqual(ids.map((id) => ({ id, cityId: getCityId(id) })));
  expect(citySystems.acceptedKeys.toSorted()).toEqual(ids);
}
