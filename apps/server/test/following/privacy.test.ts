import { assignComplaint, createComplaint, followComplaint, registerPushToken, reopenComplaint } from '@civic/contract';
import { expect } from 'vitest';
import { buildComplaintRequest } from '../support/complaints';
import { createFollower, PUSH_TOKEN, resolveTask } from '../support/followThrough';
import { fetchRaw } from '../support/http';
import { uploadTestPhoto } from '../support/photos';
import { test } from '../support/testServer';
import { createCitizen, createSupervisor } from '../support/users';

const POSITION = { lat: 17.743157, lng: 83.338191 };
const SIMILAR_PATH = '/similar-complaints?category=garbageNotCollected&lat=17.743&lng=83.338';
const ANONYMOUS_FIELDS = ['category', 'createdAt', 'dueAt', 'id', 'locality', 'resolvedAt', 'status'];

/** A followed complaint that has every kind of private value, and is open again after a resolution. */
async function createFollowedComplaint(testServer) {
  const citizen = await createCitizen(testServer);
  const officer = await createSupervisor(testServer);
  const photos = [await uploadTestPhoto(citizen), await uploadTestPhoto(officer)];
  const complaint = await createComplaint(
    citizen.connection,
    buildComplaintRequest({ ...POSITION, photoIds: [photos[0].id] }),
  );
  const follower = await createFollower(testServer, complaint);
  await registerPushToken(follower.connection, { pushToken: PUSH_TOKEN });
  await assignComplaint(officer.connection, complaint.id, { officerUid: officer.uid });
  await resolveTask({ officer, complaint }, { remark: 'Met her at door 4-12.', photoId: photos[1].id });
  await reopenComplaint(citizen.connection, complaint.id, { reason: 'It is still outside my blue gate.' });
  await testServer.runDueJobs();
  return { citizen, follower, complaint, photos };
}

async function getRawBody({ connection }, path) {
  const response = await fetchRaw(connection, path);
  expect(response.status).toBe(200);
  return response.json();
}

test('the hint has only the category, locality, distance, dates and status', async ({ testServer }) => {
  const { follower } = await createFollowedComplaint(testServer);

  const { items } = await getRawBody(follower, SIMILAR_PATH);

  expect(Object.keys(items[0]).sort()).toEqual([...ANONYMOUS_FIELDS, 'distanceM', 'isFollowed', 'isOwn'].sort());
});

test('a followed complaint has only the category, locality, dates and statuses', async ({ testServer }) => {
  const { follower, complaint } = await createFollowedComplaint(testServer);

  const { events, ...fields } = await getRawBody(follower, `/followed-complaints/${complaint.id}`);

  expect(Object.keys(fields).sort()).toEqual(ANONYMOUS_FIELDS);
  expect(new Set(events.flatMap(Object.keys))).toEqual(new Set(['at', 'toStatus']));
});

test("nothing that a follower receives has the reporter's identity, text, photos or position", async ({
  testServer,
}) => {
  const { citizen, follower, complaint, photos } = await createFollowedComplaint(testServer);
  const paths = [
    SIMILAR_PATH,
    '/followed-complaints',
    `/followed-complaints/${complaint.id}`,
    '/complaints',
    '/notifications',
    '/notifications?language=te',
  ];
  const privateValues = [
    ...[citizen.uid, citizen.name, citizen.username, citizen.mobile],
    ...[complaint.complaintId, complaint.description, 'door 4-12', 'blue gate'],
    ...photos.map(({ id }) => id),
    ...['17.7', '83.3'],
  ];

  const bodies = await Promise.all(paths.map((path) => getRawBody(follower, path)));
  const receivedText = JSON.stringify([bodies, testServer.pushService.sentMessages]);

  expect(testServer.pushService.sentMessages).toHaveLength(3);
  expect(privateValues.filter((value) => receivedText.includes(value))).toEqual([]);
});

test("a follower gets 404 for the owner's view and for the photos", async ({ testServer }) => {
  const { follower, complaint, photos } = await createFollowedComplaint(testServer);
  const paths = [`/complaints/${complaint.id}`, ...photos.flatMap(({ url }) => [url, `${url}/thumbnail`])];

  const responses = await Promise.all(paths.map((path) => fetchRaw(follower.connection, path)));

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});

test("following gives no access to a photo in another locality's sanitation feed", async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  const photo = await uploadTestPhoto(citizen);
  const { name, mobile, areaId } = citizen;
  const request = buildComplaintRequest({
    kind: 'sanitation',
    category: 'garbageDump',
    name,
    mobile,
    areaId,
    photoIds: [photo.id],
  });
  const { id } = await createComplaint(citizen.connection, request);
  const { connection } = await createCitizen(testServer, { areaId: 'old-gajuwaka' });

  await followComplaint(connection, id);

  expect((await fetchRaw(connection, photo.url)).status).toBe(404);
});
