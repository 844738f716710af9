import { type Insertable, sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { splitIntoBatches } from '../../../database/splitIntoBatches';
import type { Tables } from '../../../database/tables';

type TableName = 'bins' | 'pois' | 'contacts' | 'areas';

/** Inserts `records`, which all have the same columns, or overwrites those columns where the `id` exists. */
export async function upsertRecords<Name extends TableName>(
  database: Database,
  tableName: Name,
  records: (Insertable<Tables[Name]> & { id: string })[],
): Promise<void> {
  const columnNames = Object.keys(records[0] ?? {}).filter((name) => name !== 'id');
  const newValues = Object.fromEntries(columnNames.map((name) => [name, sql.ref(`excluded.${name}`)]));
  for (const batch of splitIntoBatches(records)) {
    await database
      .insertInto<TableName>(tableName)
      .values(batch)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(newValues))
      .execute();
  }
}
