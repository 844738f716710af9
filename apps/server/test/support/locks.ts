import { sql } from 'kysely';
import { expect } from 'vitest';

export async function waitUntilBlocked({ database }, queryCount) {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await query.execute(database)).rows, { timeout: 10_000 }).toHaveLength(queryCount);
}
