import { COMPLAINT_EXPORT_PATH, followComplaint, rateComplaint, updateComplaintStatus } from '@civic/contract';
import { parse } from 'csv-parse/sync';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';
import { createApp } from '../../src/createApp';
import { createPool } from '../../src/database/connection';
import { EXPORT_BATCH_SIZE } from '../../src/features/staffComplaints/sendExport';
import { startHttpServer } from '../../src/http/httpServer';
import { buildResolution, createAssignedComplaint, createRegisteredComplaint } from '../support/complaints';
import { fetchRaw } from '../support/http';
import { test } from '../support/testServer';
import { createCitizen, createSupervisor } from '../support/users';

/** With LONG_TEXT in each row, this many batches are several times what the sockets' buffers hold. */
const LARGE_BATCH_COUNT = 20;
const LONG_TEXT = 'x'.repeat(8_000);

async function fetchExport(testServer, query = '') {
  return fetchRaw((await createSupervisor(testServer)).connection, `${COMPLAINT_EXPORT_PATH}?${query}`);
}

async function exportRecords(testServer, query) {
  return parse(await (await fetchExport(testServer, query)).text(), { columns: true });
}

async function insertComplaints(testServer, rowCount, landmark = null) {
  const { uid } = await createCitizen(testServer);
  const now = testServer.clock.now();
  await sql`
    insert into complaints
      (id, uid, name, kind, category, description, landmark, photo_ids, lat, lng, status, created_at, updated_at)
    select gen_random_uuid(), ${uid}, '', 'issue', 'pothole', 'Pit', ${landmark}, '{}', 0, 0, 'Registered', ${now}, ${now}
    from generate_series(1, ${rowCount})
  `.execute(testServer.database);
}

/** Requests a large export, without reading it, from a server with one pooled connection. Each batch calls `onBatch`. */
async function startLargeExport(testServer, onBatch) {
  await insertComplaints(testServer, LARGE_BATCH_COUNT * EXPORT_BATCH_SIZE, LONG_TEXT);
  const database = new Kysely({
    dialect: new PostgresDialect({ pool: createPool(testServer.databaseUrl, testServer.logger, { poolSize: 1 }) }),
    plugins: [new CamelCasePlugin()],
    log: ({ query }) => query.parameters.includes(EXPORT_BATCH_SIZE) && onBatch(),
  });
  const server = await startHttpServer(createApp({ ...testServer, database }), { port: 0, host: '127.0.0.1' });
  const { token } = (await createSupervisor(testServer)).connection;
  const connection = { baseUrl: `http://127.0.0.1:${server.port}`, token };
  const abortController = new AbortController();
  onTestFinished(async () => {
    abortController.abort();
    await server.stop();
    await database.destroy();
  });
  const response = await fetchRaw(connection, COMPLAINT_EXPORT_PATH, { signal: abortController.signal });
  return { connection, response };
}

/** Each request queues for the one connection, so an export that keeps running reads a batch between any two. */
async function sendInterleavedRequests(connection) {
  for (let index = 0; index < LARGE_BATCH_COUNT * 2; index++) {
    expect((await fetchRaw(connection, '/me')).status).toBe(200);
  }
}

test("writes a complaint's fields, with times in the city's zone", async ({ testServer }) => {
  const { citizen, officer, complaint } = await createAssignedComplaint(testServer);
  await followComplaint((await createCitizen(testServer)).connection, complaint.id);
  testServer.clock.advanceBy({ hours: 25 });
  await testServer.runScheduledJobs();
  await updateComplaintStatus(officer.connection, complaint.id, buildResolution());
  await rateComplaint(citizen.connection, complaint.id, { rating: 4 });

  expect(await exportRecords(testServer)).toMatchObject([
    {
      'Complaint ID': complaint.complaintId,
      Category: 'Garbage not collected',
      Status: 'Resolved',
      Outcome: 'Fixed',
      Ward: '18',
      Bin: '',
      Latitude: '17.7431',
      Mobile: '90000 00017',
      Officer: 'S. Naidu',
      'Registered (IST)': '2099-01-05 09:30:00',
      'Escalated as overdue (IST)': '2099-01-06 10:30:00',
      'Escalated as reopened twice (IST)': '',
      Followers: '1',
      Rating: '4',
    },
  ]);
});

test('sends a CSV attachment that starts with a byte-order mark and the header', async ({ testServer }) => {
  const response = await fetchExport(testServer);

  expect(response.headers.get('Content-Type')).toBe('text/csv; charset=utf-8');
  expect(response.headers.get('Content-Disposition')).toMatch(/^attachment; filename="?complaints-2099-01-05\.csv/);
  expect(Buffer.from(await response.arrayBuffer()).toString()).toMatch(/^\ufeff"Complaint ID",.*\r\n$/);
});

test('keeps Telugu, quotes, commas and line breaks in one cell', async ({ testServer }) => {
  const description = 'మా వీధిలో "కాలువ",\nపొంగుతోంది';
  await createRegisteredComplaint(testServer, { description });

  expect(await exportRecords(testServer)).toMatchObject([{ Description: description }]);
});

test.for(['=', '+', '-', '@', '＝'])(
  'writes a description that starts with %s as text',
  async (prefix, { testServer }) => {
    await createRegisteredComplaint(testServer, { description: `${prefix}SUM(A1:A9) bins` });

    expect(await exportRecords(testServer)).toMatchObject([{ Description: `'${prefix}SUM(A1:A9) bins` }]);
  },
);

test('exports only the matches of the filters', async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer, { category: 'pothole' });
  await createAssignedComplaint(testServer, { category: 'pothole' });
  await createRegisteredComplaint(testServer);

  expect(await exportRecords(testServer, 'view=unassigned&category=pothole')).toMatchObject([
    { Reference: complaint.id },
  ]);
});

test.for([
  [EXPORT_BATCH_SIZE, ''],
  [EXPORT_BATCH_SIZE * 2 + 1, 'view=open'],
  [EXPORT_BATCH_SIZE + 1, 'from=2099-01-05'],
  [EXPORT_BATCH_SIZE + 1, 'search=pit'],
])('exports each of %i rows once for the query "%s"', async ([rowCount, query], { testServer }) => {
  await insertComplaints(testServer, rowCount);

  const references = (await exportRecords(testServer, query)).map((record) => record.Reference);

  expect([references.length, new Set(references).size]).toEqual([rowCount, rowCount]);
});

test('refuses a reversed date range before the download starts', async ({ testServer }) => {
  expect((await fetchExport(testServer, 'from=2099-01-07&to=2099-01-06')).status).toBe(400);
});

test('audits the filters without the search text', async ({ testServer }) => {
  await exportRecords(testServer, 'wardNo=18&search=9848022338');

  expect(await testServer.database.selectFrom('auditEvents').select(['action', 'details']).execute()).toEqual([
    { action: 'exportComplaints', details: { view: 'all', wardNo: 18, hasSearch: true } },
  ]);
});

test('pauses for a client that does not read, and holds no connection meanwhile', async ({
  testServer,
  databaseUrl,
}) => {
  const onBatch = vi.fn();
  const { connection } = await startLargeExport({ ...testServer, databaseUrl }, onBatch);

  await sendInterleavedRequests(connection);

  expect(onBatch.mock.calls.length).toBeLessThan(LARGE_BATCH_COUNT);
});

test('stops reading when the client leaves', async ({ testServer, databaseUrl }) => {
  const onBatch = vi.fn();
  const { connection, response } = await startLargeExport({ ...testServer, databaseUrl }, onBatch);

  await response.body.cancel();
  await sendInterleavedRequests(connection);

  expect(onBatch.mock.calls.length).toBeLessThan(LARGE_BATCH_COUNT);
  expect(testServer.logLines.join()).not.toContain('Complaint export failed');
});

test('fails the download if a later batch fails', async ({ testServer, databaseUrl }) => {
  const onBatch = vi.fn(() => {
    throw new Error('Injected batch failure');
  });
  onBatch.mockImplementationOnce(() => {});

  const { response } = await startLargeExport({ ...testServer, databaseUrl }, onBatch);

  await expect(response.text()).rejects.toThrow('terminated');
  expect(testServer.logLines.join()).toContain('Injected batch failure');
});
