import {
  createComplaint,
  deleteAccount,
  getComplaint,
  getCurrentUser,
  getStaffComplaint,
  registerCitizen,
  requestPasswordReset,
} from '@civic/contract';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { expect } from 'vitest';
import { DEMO_PASSWORD } from '../../dev/demo/accounts';
import { loadDemoData } from '../../dev/demo/loadDemoData';
import { buildComplaintRequest, createAssignedComplaint, createRegisteredComplaint } from '../support/complaints';
import { uploadTestPhoto } from '../support/photos';
import { findTablesContaining } from '../support/tableScan';
import { test } from '../support/testServer';
import { buildRegistration, createCitizen, PASSWORD, signInAs } from '../support/users';

function deleteOwnAccount({ connection }) {
  return deleteAccount(connection, { password: PASSWORD });
}

// The demo citizen has records in every feature, so a feature that is added later is covered too.
test("leaves the person's name, email and mobile number in no table", { timeout: 120_000 }, async ({ testServer }) => {
  await loadDemoData(testServer);
  const { token, user } = await signInAs(testServer, 'citizen', DEMO_PASSWORD);
  await requestPasswordReset(testServer.guestConnection, { email: user.email });
  expect(await findTablesContaining(testServer, user.mobile)).toEqual(expect.arrayContaining(['users', 'complaints']));

  await deleteAccount({ ...testServer.guestConnection, token }, { password: DEMO_PASSWORD });

  expect(await findTablesContaining(testServer, user.name)).toEqual([]);
  expect(await findTablesContaining(testServer, user.email)).toEqual([]);
  expect(await findTablesContaining(testServer, user.mobile)).toEqual([]);
});

test('keeps a complaint for officials, without its reporter', async ({ testServer }) => {
  const { citizen, officer, complaint } = await createAssignedComplaint(testServer);

  await deleteOwnAccount(citizen);

  expect(await getStaffComplaint(officer.connection, complaint.id)).toMatchObject({
    description: complaint.description,
    name: '',
    mobile: null,
    events: [{ byName: 'Deleted account' }, { toStatus: 'Assigned' }],
  });
});

test('leaves the complaint of a user with the same mobile number unchanged', async ({ testServer }) => {
  const { citizen, complaint } = await createRegisteredComplaint(testServer);

  await deleteOwnAccount(await createCitizen(testServer, { mobile: citizen.mobile }));

  expect(await getComplaint(citizen.connection, complaint.id)).toEqual(complaint);
});

test('deletes every session', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  await signInAs(testServer, citizen.username);

  await deleteOwnAccount(citizen);

  expect(await testServer.database.selectFrom('sessions').selectAll().execute()).toEqual([]);
});

test('deletes only the uploads that no complaint has', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  await uploadTestPhoto(citizen);
  const { id } = await uploadTestPhoto(citizen);
  await createComplaint(citizen.connection, buildComplaintRequest({ photoIds: [id] }));

  await deleteOwnAccount(citizen);

  const fileNames = await readdir(path.join(testServer.photoDirectory, 'complaints', citizen.uid));
  expect(fileNames.sort()).toEqual([`${id}.jpg`, `${id}.thumbnail.jpg`]);
  expect(await testServer.database.selectFrom('photos').select('id').execute()).toEqual([{ id }]);
});

test('cancels a queued reset mail', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  await requestPasswordReset(testServer.guestConnection, { email: citizen.email });

  await deleteOwnAccount(citizen);
  await testServer.runDueJobs();

  expect(testServer.mailer.sentMessages).toEqual([]);
});

test('frees the username and the email', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  const identifiers = { username: citizen.username, email: citizen.email };
  await deleteOwnAccount(citizen);

  const { user } = await registerCitizen(testServer.guestConnection, buildRegistration(identifiers));

  expect(user).toMatchObject(identifiers);
});

test('rejects a sign-in to the tombstone', async ({ testServer }) => {
  await deleteOwnAccount(await createCitizen(testServer));
  const { username } = await testServer.database.selectFrom('users').selectAll().executeTakeFirstOrThrow();

  await expect(signInAs(testServer, username)).rejects.toMatchObject({ code: 'invalidCredentials' });
});

test('keeps the account if the password is wrong', async ({ testServer }) => {
  const { connection, name } = await createCitizen(testServer);

  const request = deleteAccount(connection, { password: 'incorrect' });

  await expect(request).rejects.toMatchObject({ status: 400, fields: { password: 'wrongPassword' } });
  await expect(getCurrentUser(connection)).resolves.toMatchObject({ name });
});
