import {
  correctComplaint,
  createComplaint,
  getPhotoUrl,
  getThumbnailUrl,
  listSanitationFeed,
  updateFeedPhoto,
} from '@civic/contract';
import { expect } from 'vitest';
import { buildComplaintRequest } from '../support/complaints';
import { fetchRaw } from '../support/http';
import { uploadTestPhoto } from '../support/photos';
import { test } from '../support/testServer';
import { createCitizen, createSupervisor } from '../support/users';

const SANITATION_FIELDS = {
  kind: 'sanitation',
  category: 'garbageDump',
  name: 'Padma Reddy',
  mobile: '9848022338',
  areaId: 'mvp-colony',
};

/** Creates a complaint with two photos in MVP Colony. */
async function createPhotoComplaint(testServer, fields = SANITATION_FIELDS) {
  const owner = await createCitizen(testServer);
  const supervisor = await createSupervisor(testServer);
  const photoIds = [(await uploadTestPhoto(owner)).id, (await uploadTestPhoto(owner)).id];
  const { id } = await createComplaint(owner.connection, buildComplaintRequest({ ...fields, photoIds }));
  const setHidden = (photoId, isHidden) => updateFeedPhoto(supervisor.connection, id, { photoId, isHidden });
  return { id, photoIds, owner, supervisor, setHidden };
}

async function listFeedPhotoUrls(testServer, { areaId = 'mvp-colony', cursor } = {}) {
  const { connection } = await createCitizen(testServer, { areaId });
  return (await listSanitationFeed(connection, { cursor })).items.map(({ photoUrls }) => photoUrls);
}

test('removes only the hidden photo from the feed', async ({ testServer }) => {
  const { photoIds, setHidden } = await createPhotoComplaint(testServer);

  await setHidden(photoIds[0], true);

  expect(await listFeedPhotoUrls(testServer)).toEqual([[getPhotoUrl(photoIds[1])]]);
});

test('omits a complaint whose photos are all hidden', async ({ testServer }) => {
  const { photoIds, setHidden } = await createPhotoComplaint(testServer);

  await Promise.all(photoIds.map((photoId) => setHidden(photoId, true)));

  expect(await listFeedPhotoUrls(testServer)).toEqual([]);
});

test('shows a hidden photo again', async ({ testServer }) => {
  const { photoIds, setHidden } = await createPhotoComplaint(testServer);
  await setHidden(photoIds[0], true);

  await setHidden(photoIds[0], false);

  expect(await listFeedPhotoUrls(testServer)).toEqual([photoIds.map(getPhotoUrl)]);
});

test.for([
  ['neighbour', 404],
  ['owner', 200],
  ['supervisor', 200],
])("answers the %s's request for a hidden photo with %i", async ([reader, expectedStatus], { testServer }) => {
  const { photoIds, owner, supervisor, setHidden } = await createPhotoComplaint(testServer);
  const { connection } = { owner, supervisor, neighbour: await createCitizen(testServer) }[reader];
  const photoUrl = getPhotoUrl(photoIds[0]);

  await setHidden(photoIds[0], true);

  expect((await fetchRaw(connection, photoUrl)).status).toBe(expectedStatus);
  expect((await fetchRaw(connection, getThumbnailUrl(photoUrl))).status).toBe(expectedStatus);
});

test('continues the feed from a cursor whose photo was hidden', async ({ testServer }) => {
  const olderScenario = await createPhotoComplaint(testServer);
  const { photoIds, setHidden } = await createPhotoComplaint(testServer);

  await setHidden(photoIds[0], true);

  expect(await listFeedPhotoUrls(testServer, { cursor: photoIds[0] })).toEqual([
    olderScenario.photoIds.map(getPhotoUrl),
  ]);
});

test('audits each change, but not a repeat', async ({ testServer }) => {
  const { photoIds, supervisor, setHidden } = await createPhotoComplaint(testServer);

  for (const isHidden of [true, true, false]) await setHidden(photoIds[0], isHidden);

  expect(await testServer.database.selectFrom('auditEvents').selectAll().orderBy('sequenceNo').execute()).toMatchObject(
    [
      { action: 'hideFeedPhoto', actorUid: supervisor.uid, details: { photoId: photoIds[0] } },
      { action: 'showFeedPhoto' },
    ],
  );
});

test("refuses to hide another complaint's photo", async ({ testServer }) => {
  const { setHidden } = await createPhotoComplaint(testServer);
  const { photoIds } = await createPhotoComplaint(testServer);

  await expect(setHidden(photoIds[0], true)).rejects.toMatchObject({ status: 404 });
});

test("moves a complaint to the feed of its corrected ward's locality", async ({ testServer }) => {
  const { id, supervisor } = await createPhotoComplaint(testServer);

  const { areaId } = await correctComplaint(supervisor.connection, id, { wardNo: 16 });

  expect(await listFeedPhotoUrls(testServer)).toHaveLength(0);
  expect(await listFeedPhotoUrls(testServer, { areaId })).toHaveLength(1);
});

test.for([
  ['a sanitation complaint', ['deadAnimal'], 1, SANITATION_FIELDS],
  ['a sanitation complaint', ['pothole'], 0, SANITATION_FIELDS],
  ['a sanitation complaint', ['pothole', 'garbageDump'], 1, SANITATION_FIELDS],
  ['an issue', ['garbageDump'], 0, {}],
  ['an issue', ['garbageDump', 'deadAnimal'], 0, {}],
])(
  'after %s is corrected to %j the feed has %i items',
  async ([, categories, expectedCount, fields], { testServer }) => {
    const { id, supervisor } = await createPhotoComplaint(testServer, fields);

    for (const category of categories) await correctComplaint(supervisor.connection, id, { category });

    expect(await listFeedPhotoUrls(testServer)).toHaveLength(expectedCount);
  },
);
