import { expect, test } from 'vitest';
import { createGrievanceClient } from '../../src/integrations/grievanceSystem';
import { startLoopbackServer } from '../support/loopbackServer';

const grievance = { id: '0b0e6f0c-7f0b-4c0e-9d55-3f6d1a2b3c4d', description: 'వీధి దీపం వెలగడం లేదు' };

function respondWithId(response) {
  response.end(JSON.stringify({ complaintId: 'GR-2024-004512' }));
}

async function registerWithServer(respond, timeoutMs = 10_000) {
  const { baseUrl } = await startLoopbackServer(respond);
  return createGrievanceClient({ baseUrl, apiKey: 'test-key' }).registerGrievance(grievance, timeoutMs);
}

test('returns the complaint ID', async () => {
  await expect(registerWithServer(respondWithId)).resolves.toEqual({ complaintId: 'GR-2024-004512' });
});

test('posts the grievance under the base path, with the API key and the idempotency key', async () => {
  const { baseUrl, requests } = await startLoopbackServer(respondWithId);

  await createGrievanceClient({ baseUrl: `${baseUrl}/api/`, apiKey: 'test-key' }).registerGrievance(grievance, 10_000);

  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: '/api/grievance',
      headers: { authorization: 'Bearer test-key', 'idempotency-key': grievance.id },
      body: JSON.stringify(grievance),
    },
  ]);
});

test.for([
  [400, 'refused'],
  [422, 'refused'],
  [408, 'unavailable'],
  [429, 'unavailable'],
  [500, 'unavailable'],
])('classifies status %i as %s', async ([status, reason]) => {
  await expect(registerWithServer((response) => response.writeHead(status).end())).rejects.toMatchObject({ reason });
});

test('does not follow a redirect', async () => {
  const redirectTarget = await startLoopbackServer(respondWithId);

  const request = registerWithServer((response) => response.writeHead(307, { Location: redirectTarget.baseUrl }).end());

  await expect(request).rejects.toMatchObject({ reason: 'unavailable' });
  expect(redirectTarget.requests).toEqual([]);
});

test.for(['<html>', '{}', '{"complaintId":" "}'])('classifies the body %s as unavailable', async (body) => {
  await expect(registerWithServer((response) => response.end(body))).rejects.toMatchObject({ reason: 'unavailable' });
});

test('classifies a dropped connection as unavailable', async () => {
  await expect(registerWithServer((response) => response.destroy())).rejects.toMatchObject({ reason: 'unavailable' });
});

test.for([
  ['headers', () => undefined],
  ['body', (response) => response.write('{')],
])('times out while waiting for the %s', async ([, respond]) => {
  await expect(registerWithServer(respond, 100)).rejects.toThrow('POST /grievance timed out: timeoutMs=100');
});
