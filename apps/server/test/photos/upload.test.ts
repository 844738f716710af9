import { createComplaint, getThumbnailUrl, MAX_PHOTO_BYTES, MAX_UPLOAD_BYTES } from '@civic/contract';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { expect } from 'vitest';
import { buildComplaintRequest } from '../support/complaints';
import { fetchRaw } from '../support/http';
import { createImage, downloadBytes, uploadBytes, uploadTestPhoto } from '../support/photos';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';

async function storeImage(testServer, image) {
  const citizen = await createCitizen(testServer);
  const { url } = await uploadBytes(citizen, await image.toBuffer());
  return { full: await downloadBytes(citizen, url), thumbnail: await downloadBytes(citizen, getThumbnailUrl(url)) };
}

function listPhotoFiles(testServer, user) {
  return readdir(path.join(testServer.photoDirectory, 'complaints', user.uid));
}

test("stores a photo in its uploader's directory, under a URL without the uid", async ({ testServer }) => {
  const citizen = await createCitizen(testServer);

  const { id, url } = await uploadTestPhoto(citizen);

  expect(url).toBe(`/photos/${id}`);
  expect(await listPhotoFiles(testServer, citizen)).toContain(`${id}.jpg`);
});

test('reduces a photo to 1600 px and its thumbnail to 480 px', async ({ testServer }) => {
  const { full, thumbnail } = await storeImage(testServer, createImage(4000, 3000).jpeg());

  expect(await sharp(full).metadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 1200 });
  expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 480, height: 360 });
});

test('reduces random noise to 1 MB', async ({ testServer }) => {
  const noise = sharp(randomBytes(1600 * 1600 * 3), { raw: { width: 1600, height: 1600, channels: 3 } });

  const { full } = await storeImage(testServer, noise.png());

  expect(full.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
});

test('applies the EXIF orientation', async ({ testServer }) => {
  const { full } = await storeImage(testServer, createImage(64, 48).withMetadata({ orientation: 6 }).jpeg());

  expect(await sharp(full).metadata()).toMatchObject({ width: 48, height: 64 });
});

test('strips metadata', async ({ testServer }) => {
  const { full } = await storeImage(
    testServer,
    createImage()
      .withExif({ IFD0: { Artist: 'Lakshmi Rao' } })
      .jpeg(),
  );

  expect((await sharp(full).metadata()).exif).toBeUndefined();
});

test.for([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('not an image')],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1500)],
])('rejects %s', async ([, bytes], { testServer }) => {
  const request = uploadBytes(await createCitizen(testServer), bytes);

  await expect(request).rejects.toMatchObject({ status: 400, fields: { photo: 'unreadablePhoto' } });
});

test.for([MAX_UPLOAD_BYTES + 1, 2 * MAX_UPLOAD_BYTES])(
  'rejects an upload of %i bytes',
  async (byteCount, { testServer }) => {
    const request = uploadBytes(await createCitizen(testServer), Buffer.alloc(byteCount));

    await expect(request).rejects.toMatchObject({ status: 413, fields: { photo: 'tooLarge' } });
  },
);

test('rejects a small file with too many pixels', async ({ testServer }) => {
  const request = storeImage(testServer, createImage(8001, 8000).jpeg());

  await expect(request).rejects.toMatchObject({ status: 413, fields: { photo: 'tooLarge' } });
});

test('names the missing file field', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);
  const body = new FormData();
  body.append('id', randomUUID());

  const response = await fetchRaw(connection, '/photos', { method: 'POST', body });

  expect((await response.json()).error.fields).toEqual({ photo: 'required' });
});

test('rejects a malformed multipart body', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);
  const headers = { 'Content-Type': 'multipart/form-data; boundary=x' };

  const response = await fetchRaw(connection, '/photos', { method: 'POST', headers, body: '--x\r\nunterminated' });

  expect(response.status).toBe(400);
});

test('rejects a path as the id', async ({ testServer }) => {
  const request = uploadTestPhoto(await createCitizen(testServer), '../photo');

  await expect(request).rejects.toMatchObject({ status: 400, fields: { id: 'invalid' } });
});

test('keeps the first image when an id is repeated', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  const photo = await uploadTestPhoto(citizen);
  const firstImage = await downloadBytes(citizen, photo.url);

  await uploadBytes(citizen, await createImage(32, 32, 'red').jpeg().toBuffer(), photo.id);

  expect(await downloadBytes(citizen, photo.url)).toEqual(firstImage);
});

test('accepts concurrent repeats', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  const id = randomUUID();

  const photos = await Promise.all([1, 2, 3].map(() => uploadTestPhoto(citizen, id)));

  expect(photos).toEqual(Array(3).fill({ id, url: `/photos/${id}` }));
});

test("rejects another citizen's id", async ({ testServer }) => {
  const { id } = await uploadTestPhoto(await createCitizen(testServer));

  const request = uploadTestPhoto(await createCitizen(testServer), id);

  await expect(request).rejects.toMatchObject({ status: 409, code: 'idConflict' });
});

test('deletes only the uploads that stayed unattached for 7 days', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  const attachedPhoto = await uploadTestPhoto(citizen);
  await createComplaint(citizen.connection, buildComplaintRequest({ photoIds: [attachedPhoto.id] }));
  await uploadTestPhoto(citizen);
  testServer.clock.advanceBy({ days: 1 });
  const recentPhoto = await uploadTestPhoto(citizen);
  testServer.clock.advanceBy({ days: 6 });

  await testServer.runScheduledJobs();

  const expectedFiles = [attachedPhoto, recentPhoto].flatMap(({ id }) => [`${id}.jpg`, `${id}.thumbnail.jpg`]);
  expect((await listPhotoFiles(testServer, citizen)).sort()).toEqual(expectedFiles.sort());
});
