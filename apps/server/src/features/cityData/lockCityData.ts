import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/** Serializes the writers of city data until `transaction` ends, so that their checks for duplicates cannot race. */
export async function lockCityData(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('cityData'))`.execute(transaction);
}
