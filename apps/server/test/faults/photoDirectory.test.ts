import { createComplaint, raiseSosAlert } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from 'vitest';
import { buildComplaintRequest } from '../support/complaints';
import { fetchRaw } from '../support/http';
import { uploadTestPhoto } from '../support/photos';
import { buildAlertRequest } from '../support/sos';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';

/** Puts a file in place of a directory, since permissions do not stop root. Returns a function that undoes it. */
async function blockPhotoDirectory({ photoDirectory }) {
  const blockedPath = path.join(photoDirectory, 'complaints');
  await writeFile(blockedPath, '');
  return () => rm(blockedPath);
}

test('answers an upload with 503', async ({ testServer }) => {
  await blockPhotoDirectory(testServer);

  await expect(uploadTestPhoto(await createCitizen(testServer))).rejects.toMatchObject({ status: 503 });
});

test('stores a repeat of the upload once the directory is writable', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  const id = randomUUID();
  const unblockDirectory = await blockPhotoDirectory(testServer);
  await expect(uploadTestPhoto(citizen, id)).rejects.toThrow();
  await unblockDirectory();

  const { url } = await uploadTestPhoto(citizen, id);

  expect((await fetchRaw(citizen.connection, url)).headers.get('Content-Type')).toBe('image/jpeg');
});

test('deletes the full image if its thumbnail cannot be written', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  const id = randomUUID();
  const userDirectory = path.join(testServer.photoDirectory, 'complaints', citizen.uid);
  await mkdir(path.join(userDirectory, `${id}.thumbnail.jpg`), { recursive: true });

  await expect(uploadTestPhoto(citizen, id)).rejects.toThrow();

  expect(await readdir(userDirectory)).not.toContain(`${id}.jpg`);
});

test.for([
  ['an alert', (connection) => raiseSosAlert(connection, buildAlertRequest()), 'alertId'],
  ['a complaint without photos', (connection) => createComplaint(connection, buildComplaintRequest()), 'complaintId'],
])('forwards %s while uploads fail', async ([, sendRequest, idFieldName], { testServer }) => {
  const citizen = await createCitizen(testServer);
  await blockPhotoDirectory(testServer);
  await expect(uploadTestPhoto(citizen)).rejects.toThrow();

  expect(await sendRequest(citizen.connection)).toHaveProperty(idFieldName, expect.any(String));
});
