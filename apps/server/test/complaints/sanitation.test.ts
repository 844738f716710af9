import {
  assignComplaint,
  createComplaint,
  listSanitationFeed,
  PAGE_SIZE,
  updateComplaintStatus,
} from '@civic/contract';
import { describe, expect } from 'vitest';
import { buildComplaintRequest, buildResolution } from '../support/complaints';
import { fetchRaw } from '../support/http';
import { createImage, downloadBytes, uploadBytes, uploadTestPhoto } from '../support/photos';
import { test } from '../support/testServer';
import { createCitizen, createSupervisor } from '../support/users';

async function reportSanitation(testServer, overrides = {}) {
  const citizen = await createCitizen(testServer);
  const photo = await uploadBytes(
    citizen,
    await createImage()
      .withExif({ IFD0: { Artist: citizen.name } })
      .jpeg()
      .toBuffer(),
  );
  const fields = {
    kind: 'sanitation',
    category: 'garbageDump',
    name: 'Padma Reddy',
    mobile: '098480 22338',
    areaId: 'mvp-colony',
    photoIds: [photo.id],
  };
  return createComplaint(citizen.connection, buildComplaintRequest({ ...fields, ...overrides }));
}

describe('a sanitation complaint', () => {
  test("keeps the form's name, mobile number and landmark", async ({ testServer }) => {
    const complaint = await reportSanitation(testServer, { landmark: ' Park gate ' });

    expect(complaint).toMatchObject({ name: 'Padma Reddy', mobile: '9848022338', landmark: 'Park gate' });
  });

  test("takes the locality and ward from the form's area, not from the position", async ({ testServer }) => {
    const complaint = await reportSanitation(testServer, { areaId: 'adarsh-nagar' });

    expect(complaint).toMatchObject({ locality: 'Adarsh Nagar', wardNo: 17, lat: 17.7431 });
  });

  test.for([
    [{ photoIds: [] }, { photoIds: 'required' }],
    [{ areaId: 'unknown' }, { areaId: 'unknownArea' }],
    [{ mobile: '12345' }, { mobile: 'invalidMobile' }],
    [{ category: 'pothole' }, { category: 'unknownCategory' }],
  ])('with %j is rejected as %j', async ([overrides, fields], { testServer }) => {
    await expect(reportSanitation(testServer, overrides)).rejects.toMatchObject({ status: 400, fields });
  });
});

describe('the locality feed', () => {
  test('has the photos, date and status of a complaint and nothing else', async ({ testServer }) => {
    const { photoUrls, createdAt } = await reportSanitation(testServer);

    const response = await fetchRaw((await createCitizen(testServer)).connection, '/sanitation-feed');

    expect(await response.json()).toEqual({
      items: [{ photoUrls, createdAt, status: 'Registered' }],
      nextCursor: null,
    });
  });

  test("serves a neighbour the photo without the reporter's metadata", async ({ testServer }) => {
    const { photoUrls } = await reportSanitation(testServer);

    const bytes = await downloadBytes(await createCitizen(testServer), photoUrls[0]);

    expect(bytes.toString('latin1')).not.toMatch(/Exif|Lakshmi/);
  });

  test.for([{ areaId: 'adarsh-nagar' }, { kind: 'issue', category: 'pothole' }])(
    'hides a complaint with %j and its photo',
    async (overrides, { testServer }) => {
      const { photoUrls } = await reportSanitation(testServer, overrides);
      const { connection } = await createCitizen(testServer);

      expect((await listSanitationFeed(connection)).items).toEqual([]);
      expect((await fetchRaw(connection, photoUrls[0])).status).toBe(404);
    },
  );

  test("hides an official's photo from neighbours", async ({ testServer }) => {
    const { id } = await reportSanitation(testServer);
    const supervisor = await createSupervisor(testServer);
    const photo = await uploadTestPhoto(supervisor);
    await assignComplaint(supervisor.connection, id, { officerUid: supervisor.uid });
    await updateComplaintStatus(supervisor.connection, id, buildResolution({ photoId: photo.id }));

    expect((await fetchRaw((await createCitizen(testServer)).connection, photo.url)).status).toBe(404);
  });

  test('filters by status', async ({ testServer }) => {
    const { id } = await reportSanitation(testServer);
    await reportSanitation(testServer);
    const supervisor = await createSupervisor(testServer);
    await assignComplaint(supervisor.connection, id, { officerUid: supervisor.uid });

    const { items } = await listSanitationFeed((await createCitizen(testServer)).connection, { status: 'Assigned' });

    expect(items.map(({ status }) => status)).toEqual(['Assigned']);
  });

  test("pages newest first, with a cursor that is not a complaint's id", async ({ testServer }) => {
    const complaints = [];
    while (complaints.length <= PAGE_SIZE) complaints.unshift(await reportSanitation(testServer));
    const { connection } = await createCitizen(testServer);

    const firstPage = await listSanitationFeed(connection);
    const secondPage = await listSanitationFeed(connection, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ photoUrls }) => photoUrls)).toEqual(
      complaints.map(({ photoUrls }) => photoUrls),
    );
    expect(complaints.map(({ id }) => id)).not.toContain(firstPage.nextCursor);
  });

  test('is empty for a citizen without an area', async ({ testServer }) => {
    await reportSanitation(testServer);

    expect((await listSanitationFeed((await createCitizen(testServer, { areaId: null })).connection)).items).toEqual(
      [],
    );
  });
});
