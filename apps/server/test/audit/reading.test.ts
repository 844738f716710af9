import { listAuditEntries, listLatestHealthUpdates, listStaffHealthHistory, PAGE_SIZE } from '@civic/contract';
import { describe, expect } from 'vitest';
import { createQuarantinedCitizen } from '../support/health';
import { fetchRaw } from '../support/http';
import { createAdministrator, readAuditLog } from '../support/officials';
import { test } from '../support/testServer';
import { createOfficial } from '../support/users';

/** Inserts one event for each of `overridesList`. Their ids count from "1". */
function insertEvents({ database, clock }, overridesList) {
  const event = { at: clock.now(), actorUid: null, action: 'reactivateOfficial', subjectUids: [], details: {} };
  return database
    .insertInto('auditEvents')
    .values(overridesList.map((overrides) => ({ ...event, ...overrides })))
    .execute();
}

async function readIds(reader, query) {
  return (await readAuditLog(reader, query)).map(({ id }) => id);
}

test('pages through what an official did and what was done to them, newest first', async ({ testServer }) => {
  const { connection, uid } = await createAdministrator(testServer);
  const variants = [{ actorUid: uid }, { subjectUids: [uid] }, { actorUid: uid, subjectUids: [uid] }];
  await insertEvents(testServer, [...Array.from({ length: 36 }, (_value, index) => variants[index % 3]), {}]);

  const firstPage = await listAuditEntries(connection, { officialUid: uid });
  const lastPage = await listAuditEntries(connection, { officialUid: uid, cursor: firstPage.nextCursor });

  const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => Number(id));
  expect(ids).toEqual(Array.from({ length: 36 }, (_value, index) => 36 - index));
  expect([firstPage.items.length, lastPage.nextCursor]).toEqual([PAGE_SIZE, null]);
});

test('filters by action', async ({ testServer }) => {
  await insertEvents(testServer, [{}, { action: 'resendInvitation' }, {}]);

  expect(await readIds(await createAdministrator(testServer), { action: 'resendInvitation' })).toEqual(['2']);
});

test("filters by the city's calendar days, both included", async ({ testServer }) => {
  const times = ['01T23:59:59', '02T00:00:00', '03T23:59:59', '04T00:00:00'];
  await insertEvents(
    testServer,
    times.map((time) => ({ at: new Date(`2099-01-${time}+05:30`) })),
  );

  const ids = await readIds(await createAdministrator(testServer), { from: '2099-01-02', to: '2099-01-03' });

  expect(ids).toEqual(['3', '2']);
});

test.for([
  ['cursor', '9'.repeat(19)],
  ['from', '2099-02-30'],
  ['action', 'unknown'],
  ['officialUid', 'admin'],
])('refuses %s=%s', async ([name, value], { testServer }) => {
  const request = readAuditLog(await createAdministrator(testServer), { [name]: value });

  await expect(request).rejects.toMatchObject({ status: 400, fields: { [name]: expect.any(String) } });
});

describe('reads of health data', () => {
  async function createHealthReads(testServer) {
    const citizen = await createQuarantinedCitizen(testServer);
    const { connection } = await createOfficial(testServer, { permissions: ['readHealth'] });
    await listLatestHealthUpdates(connection);
    await listStaffHealthHistory(connection, citizen.uid, { cursor: citizen.entry.id });
    return citizen;
  }

  test('name the resident to a reader with readHealth', async ({ testServer }) => {
    const { name } = await createHealthReads(testServer);
    const reader = await createAdministrator(testServer, { permissions: ['manageStaff', 'readHealth'] });

    expect(await readAuditLog(reader, { action: 'readHealthHistory' })).toMatchObject([{ subjectName: name }]);
  });

  test('identify no resident to a reader without readHealth', async ({ testServer }) => {
    const { name, uid, entry } = await createHealthReads(testServer);
    const { connection } = await createAdministrator(testServer);

    const responseText = await (await fetchRaw(connection, '/staff/audit-log')).text();

    expect(JSON.parse(responseText).items).toHaveLength(2);
    expect(responseText).not.toMatch(new RegExp([name, uid, entry.id].join('|')));
  });

  test("cannot be found by the resident's uid", async ({ testServer }) => {
    const { uid } = await createHealthReads(testServer);

    expect(await readAuditLog(await createAdministrator(testServer), { officialUid: uid })).toEqual([]);
  });
});
