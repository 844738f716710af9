import { connectClient } from '../../src/database/connection';

/** Returns a temporary database to its state before the first migration. */
export async function dropSchemas(databaseUrl) {
  const client = await connectClient(databaseUrl);
  await client.query('drop schema if exists public, graphile_worker cascade; create schema public');
  await client.end();
}
