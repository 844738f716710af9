import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { createDatabase } from '../../src/database/connection';
import { isDatabaseUnavailable } from '../../src/database/errors';
import { test } from '../support/testServer';

test('cancels a slow statement with an error that counts as unavailability', async ({ testServer, databaseUrl }) => {
  const database = createDatabase(databaseUrl, testServer.logger, { statementTimeoutMs: 50 });
  onTestFinished(() => database.destroy());

  await expect(sql`select pg_sleep(10)`.execute(database)).rejects.toSatisfy(isDatabaseUnavailable);
});

test.for(['read_only_sql_transaction', 'deadlock_detected', 'disk_full'])(
  'counts %s as unavailability',
  async (conditionName, { testServer }) => {
    const statement = sql.raw(`do $$ begin raise ${conditionName}; end $$`);

    await expect(statement.execute(testServer.database)).rejects.toSatisfy(isDatabaseUnavailable);
  },
);
