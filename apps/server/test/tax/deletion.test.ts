import { createTaxAccount, deleteTaxAccount, restoreTaxAccount } from '@civic/contract';
import { expect } from 'vitest';
import { FAKE_ASSESSMENT_KEYS } from '../../dev/fakes/fakeTaxSystem';
import { eraseTaxUserData } from '../../src/features/tax/userData';
import { createTaxpayer, listSavedAccounts } from '../support/tax';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';

const { sample, vacantLand } = FAKE_ASSESSMENT_KEYS;

test('a deleted account leaves the summary', async ({ testServer }) => {
  const { connection, accounts } = await createTaxpayer(testServer, [sample, vacantLand]);

  await deleteTaxAccount(connection, accounts[0].id);

  expect(await listSavedAccounts(connection)).toEqual([accounts[1]]);
});

test('a repeated deletion succeeds', async ({ testServer }) => {
  const { connection, accounts } = await createTaxpayer(testServer, [sample]);
  await deleteTaxAccount(connection, accounts[0].id);

  await expect(deleteTaxAccount(connection, accounts[0].id)).resolves.toBeUndefined();
});

test('restores an account to its position while the tax system is down', async ({ testServer }) => {
  const { connection, accounts } = await createTaxpayer(testServer, [sample, vacantLand]);
  await deleteTaxAccount(connection, accounts[0].id);
  testServer.outages.tax = true;

  await restoreTaxAccount(connection, accounts[0].id);

  expect(await listSavedAccounts(connection)).toEqual(accounts);
});

test('a deleted number can be added again', async ({ testServer }) => {
  const { connection, accounts } = await createTaxpayer(testServer, [sample]);
  await deleteTaxAccount(connection, accounts[0].id);

  const account = await createTaxAccount(connection, sample);

  expect(await listSavedAccounts(connection)).toEqual([account]);
});

test('a job purges the accounts that were deleted an hour earlier', async ({ testServer }) => {
  const { connection, accounts } = await createTaxpayer(testServer, [sample, vacantLand]);
  await deleteTaxAccount(connection, accounts[0].id);
  testServer.clock.advanceBy({ hours: 1 });
  await deleteTaxAccount(connection, accounts[1].id);

  await testServer.runScheduledJobs();

  expect(await testServer.database.selectFrom('taxAccounts').select('id').execute()).toEqual([{ id: accounts[1].id }]);
});

test.for([
  ['deleting', deleteTaxAccount],
  ['restoring', restoreTaxAccount],
])("%s another citizen's account answers 404", async ([, sendAction], { testServer }) => {
  const { accounts } = await createTaxpayer(testServer, [sample]);
  const { connection } = await createCitizen(testServer);

  await expect(sendAction(connection, accounts[0].id)).rejects.toMatchObject({ status: 404, code: 'notFound' });
});

test("eraseTaxUserData removes one user's saved and deleted accounts with their snapshots", async ({ testServer }) => {
  const { database } = testServer;
  const { uid, connection, accounts } = await createTaxpayer(testServer, [sample, vacantLand]);
  await deleteTaxAccount(connection, accounts[0].id);
  const [{ id }] = (await createTaxpayer(testServer, [sample])).accounts;

  await eraseTaxUserData(database, uid);

  expect(await database.selectFrom('taxAccounts').select('id').execute()).toEqual([{ id }]);
  expect(await database.selectFrom('billSnapshots').select('accountId').execute()).toEqual([{ accountId: id }]);
});
