import { listLatestHealthUpdates, PAGE_SIZE, updateProfile } from '@civic/contract';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { buildResidentCondition } from '../../src/features/health/search';
import { createQuarantinedCitizen } from '../support/health';
import { findTablesContaining } from '../support/tableScan';
import { test as serverTest } from '../support/testServer';
import { createCitizen, createOfficial } from '../support/users';

const test = serverTest.extend('official', ({ testServer }) =>
  createOfficial(testServer, { permissions: ['readHealth'] }),
);

async function findNames(official, query) {
  return (await listLatestHealthUpdates(official.connection, query)).items.map(({ name }) => name);
}

test.for([
  ['Fatima Begum', 'BEGUM fat'],
  ['B. Appala Naidu', 'b.appala'],
  ['Srinivasa Rao', 'Srinivasarao'],
  ['Srinivasarao', 'srinivasa rao'],
  ['Mary D’Souza', "D'Souza"],
  ['Mary D’Souza', 'dsouza'],
  ['Om', 'om'],
  ['సుజాత పట్నాయక్', 'సుజా'],
  ['వెంకట రమణ', 'వెంకటరమణ'],
  ['వరలక్ష్మి', 'లక్ష్మి'],
  ['రాజ్\u200cకుమార్', 'రాజ్కుమార్'],
  ['రాజ్కుమార్', 'రాజ్\u200cకుమార్'],
])('finds the name %j', async ([name, search], { testServer, official }) => {
  await createQuarantinedCitizen(testServer, { name, mobile: null });
  await createQuarantinedCitizen(testServer);

  expect(await findNames(official, { search })).toEqual([name]);
});

test.for(['9848022338', '+91 98480-22338', '098480 22338', '౯౮౪౮౦ ౨౨౩౩౮', '2338', '+9198480', 'padma 2338'])(
  'finds a mobile number typed as %j',
  async (search, { testServer, official }) => {
    await createQuarantinedCitizen(testServer, { name: 'Padma Sri', mobile: '9848022338' });
    await createQuarantinedCitizen(testServer);

    expect(await findNames(official, { search })).toEqual(['Padma Sri']);
  },
);

test.for(['Lakshmi Devi', 'Lakshmi Z', '9000100018', '00000'])(
  'does not find Lakshmi Rao, 9000100017, by %j',
  async (search, { testServer, official }) => {
    await createQuarantinedCitizen(testServer, { mobile: '9000100017' });

    expect(await findNames(official, { search })).toEqual([]);
  },
);

test('ignores a search that has no letter or digit', async ({ testServer, official }) => {
  await createQuarantinedCitizen(testServer);

  expect(await findNames(official, { search: '+' })).toEqual(['Lakshmi Rao']);
});

test('does not find a citizen without a health update', async ({ testServer, official }) => {
  await createCitizen(testServer);

  expect(await findNames(official, { search: 'Lakshmi' })).toEqual([]);
});

test("searches a citizen's current profile", async ({ testServer, official }) => {
  const { connection, mobile, areaId } = await createQuarantinedCitizen(testServer);

  await updateProfile(connection, { name: 'Padma Sri', mobile, areaId });

  expect(await findNames(official, { search: 'Padma' })).toEqual(['Padma Sri']);
});

test('searches within a ward', async ({ testServer, official }) => {
  await createQuarantinedCitizen(testServer);
  await createQuarantinedCitizen(testServer, { name: 'Lakshmi Devi', areaId: 'pendurthi' });

  expect(await findNames(official, { search: 'Lakshmi', wardNo: 96 })).toEqual(['Lakshmi Devi']);
});

test('applies the search to later pages', async ({ testServer, official }) => {
  await createQuarantinedCitizen(testServer, { name: 'Padma Sri' });
  await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createQuarantinedCitizen(testServer)));
  const { nextCursor } = await listLatestHealthUpdates(official.connection, { search: 'Lakshmi' });

  expect(await findNames(official, { search: 'Lakshmi', cursor: nextCursor })).toEqual(['Lakshmi Rao']);
});

test('audits a search with the citizens that it found', async ({ testServer, official }) => {
  const { uid } = await createQuarantinedCitizen(testServer, { name: 'Padma Sri' });
  await createQuarantinedCitizen(testServer);

  await findNames(official, { search: 'Padma' });

  expect(await testServer.database.selectFrom('auditEvents').selectAll().execute()).toMatchObject([
    { actorUid: official.uid, action: 'listHealthUpdates', subjectUids: [uid], details: { hasSearch: true } },
  ]);
});

test('stores the text of a search in no table', async ({ testServer, official }) => {
  await findNames(official, { search: 'Padma' });

  expect(await findTablesContaining(testServer, 'Padma')).toEqual([]);
});

test('the search condition matches the expression of users_search_index', async ({ testServer }) => {
  const plan = await testServer.database.transaction().execute(async (transaction) => {
    await sql`set local enable_seqscan = off`.execute(transaction);
    return transaction.selectFrom('users').select('uid').where(buildResidentCondition('Padma')).explain();
  });

  expect(JSON.stringify(plan)).toContain('users_search_index');
});
