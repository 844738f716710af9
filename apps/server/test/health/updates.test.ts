import { listHealthUpdates, PAGE_SIZE } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { eraseHealthUserData } from '../../src/features/health/userData';
import { createQuarantinedCitizen, saveHealthUpdate } from '../support/health';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';

async function listEntries(citizen) {
  return (await listHealthUpdates(citizen.connection)).items;
}

test('returns the saved entry with the time of receipt', async ({ testServer }) => {
  const request = { id: randomUUID(), age: 0, symptoms: [], otherSymptom: 'తలనొప్పి', quarantineStart: '2099-01-05' };

  const entry = await saveHealthUpdate(await createCitizen(testServer), request);

  expect(entry).toEqual({ ...request, updatedAt: testServer.clock.now().toISOString() });
});

test('every save appends to the history, newest first', async ({ testServer }) => {
  const citizen = await createQuarantinedCitizen(testServer);

  const editedEntry = await saveHealthUpdate(citizen, { age: 43, symptoms: ['cough'] });

  expect(await listEntries(citizen)).toEqual([editedEntry, citizen.entry]);
});

test("lists none of another citizen's entries", async ({ testServer }) => {
  await createQuarantinedCitizen(testServer);

  expect(await listEntries(await createCitizen(testServer))).toEqual([]);
});

test('pages the history', async ({ testServer }) => {
  const citizen = await createQuarantinedCitizen(testServer);
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => saveHealthUpdate(citizen)));

  const { nextCursor } = await listHealthUpdates(citizen.connection);

  expect(await listHealthUpdates(citizen.connection, { cursor: nextCursor })).toEqual({
    items: [citizen.entry],
    nextCursor: null,
  });
});

test('a repeat returns the first entry before the date rule is checked', async ({ testServer }) => {
  const citizen = await createQuarantinedCitizen(testServer);

  const entry = await saveHealthUpdate(citizen, { id: citizen.entry.id, quarantineStart: '2100-01-01' });

  expect(entry).toEqual(citizen.entry);
});

test('concurrent repeats add one entry', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  const id = randomUUID();

  await Promise.all([1, 2, 3].map(() => saveHealthUpdate(citizen, { id })));

  expect(await listEntries(citizen)).toHaveLength(1);
});

test("answers 409 for another citizen's id", async ({ testServer }) => {
  const { entry } = await createQuarantinedCitizen(testServer);

  const request = saveHealthUpdate(await createCitizen(testServer), { id: entry.id });

  await expect(request).rejects.toMatchObject({ status: 409, code: 'idConflict' });
});

test('stores each symptom once', async ({ testServer }) => {
  const { entry } = await createQuarantinedCitizen(testServer, { symptoms: ['cough', 'fever', 'cough'] });

  expect(entry.symptoms).toEqual(['fever', 'cough']);
});

test('stores a blank otherSymptom as null', async ({ testServer }) => {
  const entry = await saveHealthUpdate(await createCitizen(testServer), { otherSymptom: '  ' });

  expect(entry.otherSymptom).toBeNull();
});

test.for([
  ['id', 'first', 'invalid'],
  ['age', undefined, 'required'],
  ['age', -1, 'invalidAge'],
  ['age', 121, 'invalidAge'],
  ['age', 4.5, 'invalidAge'],
  ['age', '42', 'invalidAge'],
  ['symptoms', ['headache'], 'invalid'],
  ['symptoms', null, 'invalid'],
  ['otherSymptom', 'x'.repeat(301), 'tooLong'],
  ['otherSymptom', 'a\u0000b', 'invalidCharacters'],
  ['quarantineStart', '2099-01-06', 'invalidDate'],
  ['quarantineStart', '2098-02-30', 'invalidDate'],
  ['quarantineStart', '0000-01-01', 'invalidDate'],
])('rejects %s=%j as %s', async ([fieldName, value, expectedCode], { testServer }) => {
  const request = saveHealthUpdate(await createCitizen(testServer), { [fieldName]: value });

  await expect(request).rejects.toMatchObject({ status: 400, fields: { [fieldName]: expectedCode } });
});

test("eraseHealthUserData removes one user's whole history", async ({ testServer }) => {
  const citizen = await createQuarantinedCitizen(testServer);
  await saveHealthUpdate(citizen);
  const { uid } = await createQuarantinedCitizen(testServer);

  await eraseHealthUserData(testServer.database, citizen.uid);

  expect(await testServer.database.selectFrom('healthUpdates').select('uid').execute()).toEqual([{ uid }]);
});
