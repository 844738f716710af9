import { expect } from 'vitest';
import { fetchRaw, postRawJson } from '../support/http';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';

test.for(['{"identifier":', '[]', 'null'])('rejects the JSON body %s', async (body, { testServer }) => {
  const response = await postRawJson(testServer.guestConnection, '/auth/login', body);

  expect(response.status).toBe(400);
  expect((await response.json()).error.fields).toEqual({ body: 'invalid' });
});

test('names the required fields of a request without a body', async ({ testServer }) => {
  const response = await fetchRaw(testServer.guestConnection, '/auth/login', { method: 'POST' });

  expect((await response.json()).error.fields).toEqual({ identifier: 'required', password: 'required' });
});

test('rejects a JSON body over 100 kB', async ({ testServer }) => {
  const response = await postRawJson(testServer.guestConnection, '/auth/login', { identifier: 'x'.repeat(100_000) });

  expect(response.status).toBe(413);
});

test.for([
  ['/complaints/GR-1', { id: 'invalid' }],
  ['/photos/%E0%A4', { path: 'invalid' }],
])('rejects the path %s', async ([path, fields], { testServer }) => {
  const response = await fetchRaw((await createCitizen(testServer)).connection, path);

  expect((await response.json()).error).toMatchObject({ code: 'invalidInput', fields });
});

test('answers an unknown route in the error format', async ({ testServer }) => {
  const response = await fetchRaw(testServer.guestConnection, '/dev/outages', { method: 'PUT' });

  expect(await response.json()).toEqual({ error: { code: 'notFound', message: 'No such route for method=PUT' } });
});
