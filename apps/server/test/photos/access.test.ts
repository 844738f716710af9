import { assignComplaint, createComplaint, getThumbnailUrl, updateComplaintStatus } from '@civic/contract';
import { expect } from 'vitest';
import { buildComplaintRequest, buildResolution, createAssignedComplaint } from '../support/complaints';
import { fetchRaw } from '../support/http';
import { uploadTestPhoto } from '../support/photos';
import { test } from '../support/testServer';
import { createCitizen, createOfficial, createSupervisor } from '../support/users';

test.for([
  ['owner', 200],
  ['assignee', 200],
  ['supervisor', 200],
  ['otherCitizen', 404],
  ['otherOfficial', 404],
  ['guest', 401],
])("answers the %s's request for a complaint photo with %i", async ([reader, expectedStatus], { testServer }) => {
  const users = {
    owner: await createCitizen(testServer),
    assignee: await createOfficial(testServer),
    supervisor: await createSupervisor(testServer),
    otherCitizen: await createCitizen(testServer),
    otherOfficial: await createOfficial(testServer, { permissions: ['handleSos', 'manageStaff'] }),
    guest: { connection: testServer.guestConnection },
  };
  const photo = await uploadTestPhoto(users.owner);
  const complaint = await createComplaint(users.owner.connection, buildComplaintRequest({ photoIds: [photo.id] }));
  await assignComplaint(users.supervisor.connection, complaint.id, { officerUid: users.assignee.uid });

  const { connection } = users[reader];

  expect((await fetchRaw(connection, photo.url)).status).toBe(expectedStatus);
  expect((await fetchRaw(connection, getThumbnailUrl(photo.url))).status).toBe(expectedStatus);
});

test('hides an unattached upload from supervisors', async ({ testServer }) => {
  const { url } = await uploadTestPhoto(await createCitizen(testServer));

  const response = await fetchRaw((await createSupervisor(testServer)).connection, url);

  expect(response.status).toBe(404);
});

test("serves an officer's resolution photo to the complaint's owner", async ({ testServer }) => {
  const { citizen, officer, complaint } = await createAssignedComplaint(testServer);
  const photo = await uploadTestPhoto(officer);
  await updateComplaintStatus(officer.connection, complaint.id, buildResolution({ photoId: photo.id }));

  const response = await fetchRaw(citizen.connection, photo.url);

  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
});

test('forbids caches to serve a photo without the access check', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);

  const response = await fetchRaw(citizen.connection, (await uploadTestPhoto(citizen)).url);

  expect(response.headers.get('Cache-Control')).toBe('private, no-cache');
});
