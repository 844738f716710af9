import { listToiletComments, listToiletRatings, rateToilet } from '@civic/contract';
import { expect } from 'vitest';
import { submitFeedback } from '../../src/features/toilets/submitFeedback';
import { eraseToiletUserData } from '../../src/features/toilets/userData';
import { buildFeedback, createPoi, updatePoi } from '../support/cityInformation';
import { fetchRaw } from '../support/http';
import { test as serverTest } from '../support/testServer';
import { createCitizen, createOfficial, deactivateUser } from '../support/users';

const test = serverTest
  .extend('toilet', ({ testServer }) => createPoi(testServer, { kind: 'toilet', name: 'Park toilet' }))
  .extend('citizen', ({ testServer }) => createCitizen(testServer))
  .extend('editor', ({ testServer }) => createOfficial(testServer, { permissions: ['editCityData'] }));

async function rateAsNewCitizen(testServer, toilet, overrides) {
  return rateToilet((await createCitizen(testServer)).connection, toilet.id, buildFeedback(overrides));
}

test("returns the toilet's new average and count", async ({ testServer, toilet }) => {
  await rateAsNewCitizen(testServer, toilet, { rating: 5 });

  const rating = await rateAsNewCitizen(testServer, toilet, { rating: 2 });

  expect(rating).toEqual({ toiletId: toilet.id, averageRating: 3.5, ratingCount: 2 });
});

// The clock starts at 9:30 in the city.
test("refuses a second rating until the city's midnight", async ({ testServer, toilet, citizen }) => {
  await rateToilet(citizen.connection, toilet.id, buildFeedback());
  testServer.clock.advanceBy({ hours: 14, minutes: 29 });

  const request = rateToilet(citizen.connection, toilet.id, buildFeedback());

  await expect(request).rejects.toMatchObject({ status: 409, code: 'toiletAlreadyRated' });
});

test("accepts a second rating from the city's midnight", async ({ testServer, toilet, citizen }) => {
  await rateToilet(citizen.connection, toilet.id, buildFeedback());
  testServer.clock.advanceBy({ hours: 14, minutes: 30 });

  expect(await rateToilet(citizen.connection, toilet.id, buildFeedback())).toMatchObject({ ratingCount: 2 });
});

test('counts concurrent repeats of a request once', async ({ toilet, citizen }) => {
  const feedback = buildFeedback();

  const ratings = await Promise.all([1, 2, 3].map(() => rateToilet(citizen.connection, toilet.id, feedback)));

  expect(ratings.map(({ ratingCount }) => ratingCount)).toEqual([1, 1, 1]);
});

test("refuses another user's idempotency key", async ({ testServer, toilet }) => {
  const feedback = buildFeedback();
  await rateAsNewCitizen(testServer, toilet, feedback);

  await expect(rateAsNewCitizen(testServer, toilet, feedback)).rejects.toMatchObject({
    status: 409,
    code: 'idConflict',
  });
});

test.for([{ active: false }, { kind: 'wifi' }])(
  'refuses to rate a point with %j',
  async (columns, { testServer, toilet }) => {
    await updatePoi(testServer, toilet, columns);

    await expect(rateAsNewCitizen(testServer, toilet)).rejects.toMatchObject({ status: 404 });
  },
);

test.for([
  ['a rating of 0', { rating: 0 }, { rating: 'invalid' }],
  ['a rating of 6', { rating: 6 }, { rating: 'invalid' }],
  ['a rating of 2.5', { rating: 2.5 }, { rating: 'invalid' }],
  ['a comment of 501 characters', { comment: 'x'.repeat(501) }, { comment: 'tooLong' }],
  ['a missing id', { id: undefined }, { id: 'required' }],
])('rejects %s', async ([, overrides, fields], { testServer, toilet }) => {
  await expect(rateAsNewCitizen(testServer, toilet, overrides)).rejects.toMatchObject({ status: 400, fields });
});

test('limits a user to 10 ratings in 15 minutes', async ({ testServer, toilet, citizen }) => {
  for (let index = 0; index < 10; index++) {
    await rateToilet(citizen.connection, (await createPoi(testServer, { kind: 'toilet' })).id, buildFeedback());
  }

  await expect(rateToilet(citizen.connection, toilet.id, buildFeedback())).rejects.toMatchObject({ status: 429 });
});

test('counts only the ratings of the last 90 days', async ({ testServer, toilet, citizen }) => {
  await rateAsNewCitizen(testServer, toilet, { rating: 1 });
  testServer.clock.advanceBy({ days: 90 });
  await rateAsNewCitizen(testServer, toilet, { rating: 5 });

  expect((await listToiletRatings(citizen.connection)).items).toMatchObject([{ averageRating: 5, ratingCount: 1 }]);
});

test('shows an official the comment without its author', async ({ toilet, citizen, editor }) => {
  await rateToilet(citizen.connection, toilet.id, buildFeedback({ comment: 'No water.' }));

  const responseText = await (await fetchRaw(editor.connection, '/staff/toilet-comments')).text();

  expect(responseText).toContain('No water.');
  expect(responseText).not.toContain(citizen.uid);
});

test("pages one toilet's comments, newest first", async ({ testServer, toilet, editor }) => {
  await rateAsNewCitizen(testServer, await createPoi(testServer, { kind: 'toilet' }), { comment: 'Other toilet' });
  for (let index = 0; index < 21; index++) await rateAsNewCitizen(testServer, toilet, { comment: `Comment ${index}` });
  const { nextCursor } = await listToiletComments(editor.connection, { toiletId: toilet.id });

  const secondPage = await listToiletComments(editor.connection, { toiletId: toilet.id, cursor: nextCursor });

  expect(secondPage).toMatchObject({ items: [{ comment: 'Comment 0' }], nextCursor: null });
});

test("erasing a user's data removes only that user's comments, and keeps the stars", async ({
  testServer,
  toilet,
  citizen,
  editor,
}) => {
  await rateToilet(citizen.connection, toilet.id, buildFeedback({ comment: 'I live next door.' }));
  await rateAsNewCitizen(testServer, toilet, { comment: 'No water.' });

  await eraseToiletUserData(testServer.database, citizen.uid);

  expect((await listToiletComments(editor.connection)).items).toMatchObject([{ comment: 'No water.' }]);
  expect((await listToiletRatings(editor.connection)).items).toMatchObject([{ ratingCount: 2 }]);
});

test('stores nothing for an account that was deleted during the request', async ({ testServer, toilet, citizen }) => {
  await deactivateUser(testServer, citizen);

  const submission = submitFeedback(testServer, { ...buildFeedback(), toiletId: toilet.id, uid: citizen.uid });

  await expect(submission).rejects.toMatchObject({ code: 'invalidSession' });
});
