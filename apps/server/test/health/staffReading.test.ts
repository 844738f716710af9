import {
  deleteAccount,
  listLatestHealthUpdates,
  listStaffHealthHistory,
  PAGE_SIZE,
  PERMISSIONS,
} from '@civic/contract';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { createQuarantinedCitizen, saveHealthUpdate } from '../support/health';
import { test as serverTest } from '../support/testServer';
import { createOfficial, PASSWORD } from '../support/users';

const test = serverTest.extend('official', ({ testServer }) =>
  createOfficial(testServer, { permissions: ['readHealth'] }),
);

function getUids(records) {
  return records.map(({ uid }) => uid);
}

function selectAuditEvents({ database }) {
  return database.selectFrom('auditEvents').selectAll().execute();
}

test("lists a citizen's latest entry with the contact details", async ({ testServer, official }) => {
  const citizen = await createQuarantinedCitizen(testServer, { symptoms: ['breathlessness'] });
  const latestEntry = await saveHealthUpdate(citizen, { symptoms: [] });

  const { items } = await listLatestHealthUpdates(official.connection);

  expect(items).toEqual([
    { ...latestEntry, uid: citizen.uid, name: 'Lakshmi Rao', mobile: '9000000017', area: 'MVP Colony', wardNo: 18 },
  ]);
});

test('lists breathlessness first, then newest first, across pages', async ({ testServer, official }) => {
  const breathlessCitizen = await createQuarantinedCitizen(testServer, { symptoms: ['cough', 'breathlessness'] });
  const otherCitizens = [];
  while (otherCitizens.length <= PAGE_SIZE) otherCitizens.unshift(await createQuarantinedCitizen(testServer));

  const firstPage = await listLatestHealthUpdates(official.connection);
  const secondPage = await listLatestHealthUpdates(official.connection, { cursor: firstPage.nextCursor });

  expect(getUids([...firstPage.items, ...secondPage.items])).toEqual(getUids([breathlessCitizen, ...otherCitizens]));
});

describe('a second page', () => {
  const pagingTest = test.extend('firstPage', async ({ testServer, official }) => {
    const citizens = [];
    while (citizens.length <= PAGE_SIZE) citizens.unshift(await createQuarantinedCitizen(testServer));
    return { citizens, ...(await listLatestHealthUpdates(official.connection)) };
  });

  pagingTest(
    "follows although the first page's last citizen has deleted their account",
    async ({ official, firstPage }) => {
      const [lastListedCitizen, nextCitizen] = firstPage.citizens.slice(PAGE_SIZE - 1);
      await deleteAccount(lastListedCitizen.connection, { password: PASSWORD });

      const { items } = await listLatestHealthUpdates(official.connection, { cursor: firstPage.nextCursor });

      expect(getUids(items)).toEqual([nextCitizen.uid]);
    },
  );

  pagingTest('is audited without its cursor', async ({ testServer, official, firstPage }) => {
    await listLatestHealthUpdates(official.connection, { cursor: firstPage.nextCursor });

    const events = await selectAuditEvents(testServer);

    expect(events.map(({ details }) => details)).toEqual([{ hasSearch: false }, { hasSearch: false }]);
  });
});

test('filters by ward', async ({ testServer, official }) => {
  await createQuarantinedCitizen(testServer);
  const { uid } = await createQuarantinedCitizen(testServer, { areaId: 'pendurthi' });

  expect(getUids((await listLatestHealthUpdates(official.connection, { wardNo: 96 })).items)).toEqual([uid]);
});

test('lists a citizen who has no area', async ({ testServer, official }) => {
  const { uid } = await createQuarantinedCitizen(testServer, { areaId: null });

  expect((await listLatestHealthUpdates(official.connection)).items).toMatchObject([{ uid, wardNo: null }]);
});

test("returns one citizen's history, newest first", async ({ testServer, official }) => {
  const citizen = await createQuarantinedCitizen(testServer);
  const latestEntry = await saveHealthUpdate(citizen);
  await createQuarantinedCitizen(testServer);

  expect((await listStaffHealthHistory(official.connection, citizen.uid)).items).toMatchObject([
    latestEntry,
    citizen.entry,
  ]);
});

test.for(['wardNo', 'cursor'])('rejects an invalid %s', async (name, { official }) => {
  await expect(listLatestHealthUpdates(official.connection, { [name]: 'x' })).rejects.toMatchObject({
    status: 400,
    fields: { [name]: 'invalid' },
  });
});

test('audits a list with its filter and the citizens that it showed', async ({ testServer, official }) => {
  const { uid } = await createQuarantinedCitizen(testServer);
  await createQuarantinedCitizen(testServer, { areaId: 'pendurthi' });

  await listLatestHealthUpdates(official.connection, { wardNo: 18 });

  expect(await selectAuditEvents(testServer)).toMatchObject([
    {
      at: testServer.clock.now(),
      actorUid: official.uid,
      action: 'listHealthUpdates',
      subjectUids: [uid],
      details: { wardNo: 18 },
    },
  ]);
});

test('audits the read of a history', async ({ testServer, official }) => {
  const { uid } = await createQuarantinedCitizen(testServer);

  await listStaffHealthHistory(official.connection, uid);

  expect(await selectAuditEvents(testServer)).toMatchObject([
    { actorUid: official.uid, action: 'readHealthHistory', subjectUids: [uid] },
  ]);
});

describe.each([
  ['the list', (connection) => listLatestHealthUpdates(connection)],
  ['a history', listStaffHealthHistory],
])('%s', (_name, readHealthData) => {
  test('is refused to an official with every permission but readHealth', async ({ testServer }) => {
    const { uid } = await createQuarantinedCitizen(testServer);
    const permissions = PERMISSIONS.filter((permission) => permission !== 'readHealth');
    const { connection } = await createOfficial(testServer, { permissions });

    await expect(readHealthData(connection, uid)).rejects.toMatchObject({ status: 403 });
  });

  test('is withheld if the audit event cannot be written', async ({ testServer, official }) => {
    const { uid } = await createQuarantinedCitizen(testServer);
    await sql`alter table audit_events add constraint reject_rows check (false)`.execute(testServer.database);

    const result = await readHealthData(official.connection, uid).catch((error) => error);
    await sql`alter table audit_events drop constraint reject_rows`.execute(testServer.database);

    expect(result).toMatchObject({ status: 500 });
  });
});
