import fc from 'fast-check';
import { expect } from 'vitest';
import { buildComplaintRequest, buildResolution, createAssignedComplaint } from '../support/complaints';
import { fetchRaw, postRawJson } from '../support/http';
import { test } from '../support/testServer';
import { buildRegistration, createCitizen, PASSWORD } from '../support/users';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 600 };

const arbitraryValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(undefined, '', 'ten letters\u0000', 'ten letters\ud800', 'x'.repeat(5_000), 1e308, 5e-324, 2 ** 31, [
    'x',
  ]),
);

async function expectNoServerError(response, fieldName) {
  const body = await response.json();
  expect(response.status).toBeLessThan(500);
  if (response.status === 400) expect(body.error.fields).toHaveProperty([fieldName]);
}

test('answers any value of any body field with a success or a 4xx that names the field', async ({ testServer }) => {
  const { citizen, supervisor, officer, complaint } = await createAssignedComplaint(testServer);
  const guest = { connection: testServer.guestConnection };
  const routes = [
    [guest, '/auth/register', buildRegistration],
    [guest, '/auth/login', () => ({ identifier: citizen.username, password: PASSWORD })],
    [guest, '/auth/forgot', () => ({ email: citizen.email })],
    [guest, '/auth/reset', () => ({ email: citizen.email, code: '12345678', newPassword: PASSWORD })],
    [citizen, '/auth/change-password', () => ({ currentPassword: PASSWORD, newPassword: PASSWORD })],
    [citizen, '/auth/change-email', () => ({ email: citizen.email, password: PASSWORD })],
    [citizen, '/auth/delete-account', () => ({ password: PASSWORD })],
    [citizen, '/me/profile', () => ({ name: citizen.name, mobile: citizen.mobile, areaId: citizen.areaId })],
    [citizen, '/me/language', () => ({ language: 'te' })],
    [citizen, '/complaints', buildComplaintRequest],
    [citizen, `/complaints/${complaint.id}/reopen`, () => ({ id: undefined, reason: 'Not fixed.' })],
    [supervisor, `/staff/complaints/${complaint.id}/assign`, () => ({ officerUid: officer.uid })],
    [officer, `/staff/complaints/${complaint.id}/status`, () => buildResolution({ photoId: undefined })],
  ];
  const targets = routes.flatMap(([user, path, buildBody]) =>
    Object.keys(buildBody()).map((fieldName) => ({ connection: user.connection, path, buildBody, fieldName })),
  );

  const property = fc.asyncProperty(fc.constantFrom(...targets), arbitraryValue, async (target, value) => {
    const { connection, path, buildBody, fieldName } = target;
    await expectNoServerError(await postRawJson(connection, path, { ...buildBody(), [fieldName]: value }), fieldName);
  });

  // An arbitrary value can be a valid newPassword.
  property.afterEach(() =>
    testServer.database.updateTable('users').set({ passwordHash: citizen.passwordHash }).execute(),
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('answers any value of any query parameter with a success or a 4xx that names it', async ({ testServer }) => {
  const { citizen, supervisor } = await createAssignedComplaint(testServer);
  const routes = [
    [citizen, '/geocode', ['lat', 'lng']],
    [citizen, '/complaints', ['filter', 'cursor']],
    [supervisor, '/staff/complaints', ['view', 'wardNo', 'category', 'status', 'search', 'cursor']],
  ];
  const targets = routes.flatMap(([{ connection }, path, names]) => names.map((name) => ({ connection, path, name })));

  const property = fc.asyncProperty(
    fc.constantFrom(...targets),
    arbitraryValue,
    async ({ connection, path, name }, value) => {
      const query = new URLSearchParams({
        lat: '17.7',
        lng: '83.3',
        [name]: typeof value === 'object' ? JSON.stringify(value) : value,
      });
      await expectNoServerError(await fetchRaw(connection, `${path}?${query}`), name);
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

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
