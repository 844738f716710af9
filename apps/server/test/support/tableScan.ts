import { sql } from 'kysely';

/** Returns the names of the tables, in any schema, that have `text` in any column. */
export async function findTablesContaining({ database }, text) {
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(database);
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      select from ${sql.id(schemaname, tablename)} as record where strpos(record::text, ${text}) > 0 limit 1
    `.execute(database);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}
