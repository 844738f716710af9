import { createComplaint, getComplaint, registerCitizen, signInToConsole } from '@civic/contract';
import { expect, vi } from 'vitest';
import { buildComplaintRequest } from '../support/complaints';
import { startLoopbackServer } from '../support/loopbackServer';
import { buildSettings, spawnServer, WAIT_OPTIONS } from '../support/productionServer';
import { test } from '../support/testServer';
import { buildRegistration } from '../support/users';

const GRIEVANCE_RESPONSE = JSON.stringify({ complaintId: 'GR-2024-004512' });

async function startProductionServer(databaseUrl, respondToGrievance) {
  const { baseUrl } = await startLoopbackServer(respondToGrievance);
  const server = spawnServer(await buildSettings(databaseUrl, { GRIEVANCE_URL: baseUrl }));
  const { port } = await server.waitForLog('Server listening');
  const guestConnection = { baseUrl: `http://127.0.0.1:${port}`, fetch };
  const { token } = await registerCitizen(guestConnection, buildRegistration());
  return { ...server, connection: { ...guestConnection, token } };
}

test('names each missing or invalid setting and exits', async () => {
  const server = spawnServer({ PAYMENT_URL: 'pay.example.org', SMS_LINE: '' });

  expect(await server.exitCode).toBe(1);
  expect((await server.errorOutput).split('\n')).toEqual(
    expect.arrayContaining([
      '  DATABASE_URL: not set',
      '  SMS_LINE: not set',
      '  PAYMENT_URL: expected an http:// or https:// URL',
      '  GRIEVANCE_URL: not set',
    ]),
  );
});

test('reports an unusable database address without its password', async ({ databaseUrl }) => {
  const { host } = new URL(databaseUrl);

  const server = spawnServer(await buildSettings(`postgres://unknown_role:s3cret@${host}/civic`));

  expect(await server.errorOutput).toContain(`Cannot use PostgreSQL at postgres://unknown_role@${host}/civic`);
  expect(await server.errorOutput).not.toContain('s3cret');
});

test('listens only on HOST', async ({ databaseUrl }) => {
  const server = spawnServer(await buildSettings(databaseUrl, { HOST: '127.0.0.1' }));
  const { port } = await server.waitForLog('Server listening');

  await expect(fetch(`http://127.0.0.1:${port}/healthz`)).resolves.toMatchObject({ status: 200 });
  await expect(fetch(`http://127.0.0.2:${port}/healthz`, { signal: AbortSignal.timeout(2_000) })).rejects.toThrow();
});

test('has no demo account', async ({ databaseUrl }) => {
  const { connection } = await startProductionServer(databaseUrl);

  const request = signInToConsole(connection, { identifier: 'admin', password: 'demo1234' });

  await expect(request).rejects.toMatchObject({ code: 'invalidCredentials' });
});

test('retries a failed forward from its own job runner', async ({ databaseUrl }) => {
  const respond = vi.fn((response) => response.end(GRIEVANCE_RESPONSE));
  respond.mockImplementationOnce((response) => response.writeHead(503).end());
  const { connection } = await startProductionServer(databaseUrl, respond);

  const { id, complaintId } = await createComplaint(connection, buildComplaintRequest());

  expect(complaintId).toBeNull();
  await expect.poll(() => getComplaint(connection, id), WAIT_OPTIONS).toMatchObject({ complaintId: 'GR-2024-004512' });
});

test('finishes a running request before it exits on SIGTERM', async ({ databaseUrl }) => {
  const pendingResponses = [];
  const server = await startProductionServer(databaseUrl, (response) => pendingResponses.push(response));
  const request = createComplaint(server.connection, buildComplaintRequest());
  const grievanceResponse = await vi.waitUntil(() => pendingResponses[0], WAIT_OPTIONS);

  server.child.kill('SIGTERM');
  await server.waitForLog('Server stopping');
  grievanceResponse.end(GRIEVANCE_RESPONSE);

  await expect(request).resolves.toMatchObject({ complaintId: 'GR-2024-004512' });
  expect(await server.exitCode).toBe(0);
});
