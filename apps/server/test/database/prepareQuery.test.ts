import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { createDatabase } from '../../src/database/connection';
import { prepareQuery } from '../../src/database/prepareQuery';
import { test } from '../support/testServer';

const selectWardNos = prepareQuery((database, { maxWardNo, minWardNo }, direction = 'asc') => {
  const query = database
    .selectFrom('areas')
    .select('wardNo')
    .where('wardNo', '<=', maxWardNo)
    .orderBy('wardNo', direction);
  return minWardNo ? query.where('wardNo', '>=', minWardNo) : query;
});

async function getWardNos({ database }, parameters, direction) {
  return (await selectWardNos(database, parameters, direction)).map(({ wardNo }) => wardNo);
}

test('binds the values of each call', async ({ testServer }) => {
  const results = await Promise.all([
    getWardNos(testServer, { maxWardNo: 1 }),
    getWardNos(testServer, { maxWardNo: 2 }),
  ]);

  expect(results).toEqual([[1], [1, 2]]);
});

test('does not reuse the SQL of a call that omitted an optional parameter', async ({ testServer }) => {
  await getWardNos(testServer, { maxWardNo: 3, minWardNo: undefined });

  expect(await getWardNos(testServer, { maxWardNo: 3, minWardNo: 2 })).toEqual([2, 3]);
});

test('does not reuse the SQL of another variant', async ({ testServer }) => {
  await getWardNos(testServer, { maxWardNo: 2 }, 'asc');

  expect(await getWardNos(testServer, { maxWardNo: 2 }, 'desc')).toEqual([2, 1]);
});

test('prepares one statement for repeated calls', async ({ testServer, databaseUrl }) => {
  const database = createDatabase(databaseUrl, testServer.logger, { poolSize: 1 });
  onTestFinished(() => database.destroy());

  await getWardNos({ database }, { maxWardNo: 1 });
  await getWardNos({ database }, { maxWardNo: 2 });

  expect((await sql`select name from pg_prepared_statements`.execute(database)).rows).toHaveLength(1);
});
