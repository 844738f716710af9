import { getTaxSummary } from '@civic/contract';
import { expect, vi } from 'vitest';
import { FAKE_ASSESSMENT_KEYS } from '../../dev/fakes/fakeTaxSystem';
import { createOutageError } from '../../dev/fakes/outages';
import { MAX_REFRESH_COUNT } from '../../src/features/tax/summary';
import { createTaxpayer, listSavedAccounts, overrideAssessment } from '../support/tax';
import { test } from '../support/testServer';

const { sample, vacantLand, fullyPaid, arrears } = FAKE_ASSESSMENT_KEYS;

test('totals the outstanding amounts', async ({ testServer }) => {
  const { connection } = await createTaxpayer(testServer, [sample, vacantLand, fullyPaid, arrears]);

  const summary = await getTaxSummary(connection);

  expect(summary.items.map(({ bill }) => bill.outstanding)).toEqual([4210, 1680, 0, 112_400.5]);
  expect(summary).toMatchObject({ totalOutstanding: 118_290.5, missingBillCount: 0 });
});

test('shows a payment that the tax system has recorded', async ({ testServer }) => {
  const { connection } = await createTaxpayer(testServer, [sample]);
  overrideAssessment(testServer, sample, (assessment) => ({ ...assessment, outstanding: 0 }));
  testServer.clock.advanceBy({ seconds: 10 });

  expect((await getTaxSummary(connection)).totalOutstanding).toBe(0);
});

test('does not fetch a bill again within 10 seconds', async ({ testServer }) => {
  const { connection } = await createTaxpayer(testServer, [sample]);
  const findAssessment = vi.spyOn(testServer.taxSystem, 'findAssessment');
  testServer.clock.advanceBy({ seconds: 9 });

  await getTaxSummary(connection);

  expect(findAssessment).not.toHaveBeenCalled();
});

test('serves the latest snapshot with its time while the tax system is down', async ({ testServer }) => {
  const { connection } = await createTaxpayer(testServer, [sample]);
  overrideAssessment(testServer, sample, (assessment) => ({ ...assessment, ownerName: 'B. Heir', outstanding: 10.5 }));
  testServer.clock.advanceBy({ hours: 1 });
  const [refreshedAccount] = await listSavedAccounts(connection);
  testServer.clock.advanceBy({ days: 2 });
  testServer.outages.tax = true;

  expect(await listSavedAccounts(connection)).toEqual([{ ...refreshedAccount, billStatus: 'unavailable' }]);
});

test('one unreachable bill does not hide the others', async ({ testServer }) => {
  const { connection, accounts } = await createTaxpayer(testServer, [sample, vacantLand]);
  overrideAssessment(testServer, sample, () => Promise.reject(createOutageError('tax')));
  testServer.clock.advanceBy({ hours: 1 });

  expect(await listSavedAccounts(connection)).toMatchObject([
    { billStatus: 'unavailable', bill: accounts[0].bill },
    { billStatus: 'current', bill: { outstanding: 1680, fetchedAt: testServer.clock.now().toISOString() } },
  ]);
});

test('says that the total lacks a bill that the tax system no longer has', async ({ testServer }) => {
  const { connection } = await createTaxpayer(testServer, [sample, vacantLand]);
  overrideAssessment(testServer, sample, () => null);
  testServer.clock.advanceBy({ hours: 1 });

  expect(await getTaxSummary(connection)).toMatchObject({
    items: [{ billStatus: 'notFound', bill: null }, { billStatus: 'current' }],
    totalOutstanding: 1680,
    missingBillCount: 1,
  });
});

test('a withdrawn bill does not return during an outage', async ({ testServer }) => {
  const { connection } = await createTaxpayer(testServer, [sample]);
  overrideAssessment(testServer, sample, () => null);
  testServer.clock.advanceBy({ hours: 1 });
  await getTaxSummary(connection);
  testServer.outages.tax = true;

  expect(await listSavedAccounts(connection)).toMatchObject([{ billStatus: 'unavailable', bill: null }]);
});

test('leaves the bills beyond MAX_REFRESH_COUNT to the next summary', async ({ testServer }) => {
  const assessment = await testServer.taxSystem.findAssessment(sample);
  testServer.taxSystem.findAssessment = async () => assessment;
  const keys = Array.from({ length: MAX_REFRESH_COUNT + 1 }, (_key, index) => ({
    type: 'property',
    assessmentNo: String(5_000_000_000 + index),
  }));
  const { connection } = await createTaxpayer(testServer, keys);

  testServer.clock.advanceBy({ hours: 1 });
  expect((await listSavedAccounts(connection)).at(-1).billStatus).toBe('unavailable');
  testServer.clock.advanceBy({ hours: 1 });
  expect((await listSavedAccounts(connection)).at(-1).billStatus).toBe('current');
});
