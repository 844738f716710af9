import { createComplaint, listComplaints } from '@civic/contract';
import { expect } from 'vitest';
import { submitComplaint } from '../../src/features/complaints/submitComplaint';
import { buildComplaintRequest, createRegisteredComplaint, getEventStatuses, getItemIds } from '../support/complaints';
import { postRawJson } from '../support/http';
import { uploadTestPhoto } from '../support/photos';
import { test } from '../support/testServer';
import { createCitizen, deactivateUser } from '../support/users';

test("registers a complaint under the grievance system's ID", async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer);

  expect(complaint).toMatchObject({ complaintId: 'GR-2099-004512', status: 'Registered', lat: 17.7431, lng: 83.3381 });
  expect(getEventStatuses(complaint)).toEqual(['Registered']);
});

test("copies the citizen's name and mobile number", async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer);

  expect(complaint).toMatchObject({ name: 'Lakshmi Rao', mobile: '9000000017' });
});

test("takes the address from the position, not from the citizen's area", async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer, { lat: 17.8112, lng: 83.3645 });

  expect(complaint).toMatchObject({ address: 'Madhurawada, Ward 7', wardNo: 7, postcode: '530041' });
});

test('accepts a position outside the city with a blank address', async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer, { lat: 17.385, lng: 78.4867 });

  expect(complaint).toMatchObject({ status: 'Registered', address: null, wardNo: null });
});

test("sets dueAt from the category's due hours", async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer, { category: 'pothole' });

  expect(complaint).toMatchObject({ createdAt: '2099-01-05T04:00:00.000Z', dueAt: '2099-01-08T04:00:00.000Z' });
});

test('sets no dueAt on a request for new works', async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer, { kind: 'request', category: 'newRoad' });

  expect(complaint.dueAt).toBeNull();
});

test('stores markup, SQL, Telugu and emoji in a description unchanged', async ({ testServer }) => {
  const description = `<b>మ్యాన్‌హోల్</b> '); drop table complaints; -- \\ 🚧`;

  const { complaint } = await createRegisteredComplaint(testServer, { description });

  expect(complaint.description).toBe(description);
});

test.for([
  [{ category: 'unknown' }, { category: 'unknownCategory' }],
  [{ category: 'newRoad' }, { category: 'unknownCategory' }],
  [{ description: '  123456789  ' }, { description: 'tooShort' }],
  [{ description: 'A NUL byte: \u0000.' }, { description: 'invalidCharacters' }],
  [{ lat: 91 }, { lat: 'invalid' }],
  [{ lng: undefined }, { lng: 'required' }],
  [{ id: 'GR-1' }, { id: 'invalid' }],
])('rejects %j with %j', async ([overrides, fields], { testServer }) => {
  await expect(createRegisteredComplaint(testServer, overrides)).rejects.toMatchObject({ status: 400, fields });
});

test('stores nothing for an account that was deleted during the request', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  await deactivateUser(testServer, citizen);

  const submission = submitComplaint(testServer, citizen, buildComplaintRequest());

  await expect(submission).rejects.toMatchObject({ code: 'invalidSession' });
});

test('keeps photos in the order submitted', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  const reversedPhotos = (await Promise.all([1, 2, 3].map(() => uploadTestPhoto(citizen)))).reverse();

  const complaint = await createComplaint(
    citizen.connection,
    buildComplaintRequest({ photoIds: reversedPhotos.map(({ id }) => id) }),
  );

  expect(complaint.photoUrls).toEqual(reversedPhotos.map(({ url }) => url));
});

test('rejects a fourth photo', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  const photos = await Promise.all([1, 2, 3, 4].map(() => uploadTestPhoto(citizen)));

  const request = createComplaint(citizen.connection, buildComplaintRequest({ photoIds: photos.map(({ id }) => id) }));

  await expect(request).rejects.toMatchObject({ status: 400, fields: { photoIds: 'tooManyPhotos' } });
});

test("stores nothing if a photo is another citizen's", async ({ testServer }) => {
  const photo = await uploadTestPhoto(await createCitizen(testServer));
  const { connection } = await createCitizen(testServer);

  const request = createComplaint(connection, buildComplaintRequest({ photoIds: [photo.id] }));

  await expect(request).rejects.toMatchObject({ status: 400, fields: { photoIds: 'unknownPhoto' } });
  expect((await listComplaints(connection)).items).toEqual([]);
});

test('returns the first result for a repeated id, before checking any rule', async ({ testServer }) => {
  const { citizen, complaint } = await createRegisteredComplaint(testServer);
  const repeatedRequest = buildComplaintRequest({ id: complaint.id.toUpperCase(), category: 'unknown' });

  expect(await createComplaint(citizen.connection, repeatedRequest)).toEqual(complaint);
});

test('makes one complaint from concurrent repeats', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  const body = buildComplaintRequest({ photoIds: [(await uploadTestPhoto(citizen)).id] });

  const results = await Promise.all(Array.from({ length: 20 }, () => createComplaint(citizen.connection, body)));

  expect(results.map(getEventStatuses)).toEqual(Array(20).fill(['Registered']));
  expect(getItemIds(await listComplaints(citizen.connection))).toEqual([body.id]);
});

test("answers another citizen's id with 409 and no data", async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer);
  const { connection } = await createCitizen(testServer);

  const response = await postRawJson(connection, '/complaints', buildComplaintRequest({ id: complaint.id }));

  expect(response.status).toBe(409);
  expect(await response.json()).toEqual({
    error: { code: 'idConflict', message: `Idempotency key belongs to another request: id=${complaint.id}` },
  });
});
