import { createTaxAccount, lookUpAssessmentOwner } from '@civic/contract';
import { describe, expect } from 'vitest';
import { FAKE_ASSESSMENT_KEYS } from '../../dev/fakes/fakeTaxSystem';
import { OWNER_LOOKUP_LIMIT } from '../../src/features/tax/accounts';
import { postRawJson } from '../support/http';
import { createTaxpayer, listSavedAccounts, overrideAssessment } from '../support/tax';
import { test } from '../support/testServer';
import { createCitizen, deactivateUser } from '../support/users';

const { sample } = FAKE_ASSESSMENT_KEYS;
const UNKNOWN_KEY = { type: 'property', assessmentNo: '9999999999' };

async function exhaustLookupLimit(connection, sendLookup) {
  const requests = Array.from({ length: OWNER_LOOKUP_LIMIT.maxRequestCount }, () =>
    sendLookup(connection, UNKNOWN_KEY),
  );
  await Promise.allSettled(requests);
}

test("a look-up returns the owner's name and no amount", async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);

  const response = await postRawJson(connection, '/tax-accounts/lookup', sample);

  expect(await response.json()).toEqual({ ...sample, ownerName: 'A. Citizen' });
});

test('a look-up saves no account', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);

  await lookUpAssessmentOwner(connection, sample);

  expect(await listSavedAccounts(connection)).toEqual([]);
});

test("adding answers 201 with the tax system's owner and bill", async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);

  const response = await postRawJson(connection, '/tax-accounts', { ...sample, ownerName: 'Someone Else' });

  expect(response.status).toBe(201);
  expect(await response.json()).toMatchObject({
    ...sample,
    ownerName: 'A. Citizen',
    bill: { outstanding: 4210, dueDate: '2024-09-30', lines: [{ year: '2024-25', demand: 4210, paid: 0 }] },
  });
});

test.for([' 00719 42586 ', '007-194-2586', '౦౦౭౧౯౪౨౫౮౬'])(
  'reads "%s" as 0071942586',
  async (assessmentNo, { testServer }) => {
    const { accounts } = await createTaxpayer(testServer, [{ type: 'property', assessmentNo }]);

    expect(accounts[0].assessmentNo).toBe('0071942586');
  },
);

test('two citizens can save the same number', async ({ testServer }) => {
  await createTaxpayer(testServer, [sample]);

  const { connection, accounts } = await createTaxpayer(testServer, [sample]);

  expect(await listSavedAccounts(connection)).toEqual(accounts);
});

test('concurrent additions of one number save it once', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);

  const responses = await Promise.all([1, 2, 3].map(() => postRawJson(connection, '/tax-accounts', sample)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

test('saves nothing for a user who is deleted during the tax system request', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  overrideAssessment(testServer, sample, (assessment) => deactivateUser(testServer, citizen).then(() => assessment));

  await expect(createTaxAccount(citizen.connection, sample)).rejects.toMatchObject({ code: 'invalidSession' });
});

describe.each([
  ['a look-up', lookUpAssessmentOwner],
  ['an addition', createTaxAccount],
])('%s', (_name, sendLookup) => {
  test.for([
    [{ assessmentNo: '123456789' }, { assessmentNo: 'invalidAssessmentNo' }],
    [{ assessmentNo: '12345678901' }, { assessmentNo: 'invalidAssessmentNo' }],
    [{ assessmentNo: '12345/7890' }, { assessmentNo: 'invalidAssessmentNo' }],
    [{ assessmentNo: 1234567890 }, { assessmentNo: 'invalid' }],
    [{ type: 'water' }, { type: 'invalid' }],
  ])('rejects %j', async ([overrides, fields], { testServer }) => {
    const { connection } = await createCitizen(testServer);

    await expect(sendLookup(connection, { ...sample, ...overrides })).rejects.toMatchObject({ status: 400, fields });
  });

  test.for(['property', 'vacantLand'])('rejects a saved number with type=%s', async (type, { testServer }) => {
    const { connection } = await createTaxpayer(testServer, [sample]);

    await expect(sendLookup(connection, { ...sample, type })).rejects.toMatchObject({
      status: 409,
      code: 'duplicateTaxAccount',
    });
  });

  test('answers 404 for an unknown number', async ({ testServer }) => {
    const { connection } = await createCitizen(testServer);

    await expect(sendLookup(connection, UNKNOWN_KEY)).rejects.toMatchObject({
      status: 404,
      code: 'assessmentNotFound',
    });
  });

  test('answers 503 while the tax system is down', async ({ testServer }) => {
    const { connection } = await createCitizen(testServer);
    testServer.outages.tax = true;

    await expect(sendLookup(connection, sample)).rejects.toMatchObject({ status: 503, code: 'serviceUnavailable' });
  });

  test('keeps the number out of error messages and the log', async ({ testServer }) => {
    const { connection } = await createTaxpayer(testServer, [sample]);

    const duplicateError = await sendLookup(connection, sample).catch(String);
    const notFoundError = await sendLookup(connection, UNKNOWN_KEY).catch(String);
    testServer.outages.tax = true;
    const outageError = await sendLookup(connection, UNKNOWN_KEY).catch(String);

    expect([duplicateError, notFoundError, outageError, ...testServer.logLines].join()).not.toMatch(
      /1234567890|9999999999/,
    );
  });

  test('counts towards the one rate limit of both routes', async ({ testServer }) => {
    const { connection } = await createCitizen(testServer);

    await exhaustLookupLimit(connection, sendLookup);

    await expect(lookUpAssessmentOwner(connection, sample)).rejects.toMatchObject({ status: 429 });
    await expect(createTaxAccount(connection, sample)).rejects.toMatchObject({ status: 429 });
  });
});

test("one citizen's look-ups do not limit another's", async ({ testServer }) => {
  await exhaustLookupLimit((await createCitizen(testServer)).connection, lookUpAssessmentOwner);
  const { connection } = await createCitizen(testServer);

  await expect(lookUpAssessmentOwner(connection, sample)).resolves.toMatchObject(sample);
});
