// Returns a database to a saved state between tests. Undoing only the changed rows costs less than TRUNCATE or a
// new database, and keeps the connections and their query plans.
import { sql } from 'kysely';
import { createTemporaryDatabase } from '../../dev/databases';
import { connectClient } from '../../src/database/connection';

/**
 * Creates a migrated database with deferrable foreign keys, so that a restore can replace a row that unchanged rows
 * reference. Other transactions are still checked after each statement.
 */
export async function createRestorableDatabase() {
  const temporaryDatabase = await createTemporaryDatabase();
  const client = await connectClient(temporaryDatabase.url);
  const { rows } = await client.query(`
    select format('alter table %s alter constraint %I deferrable', conrelid::regclass, conname) as statement
    from pg_constraint where connamespace = 'public'::regnamespace and contype = 'f'
  `);
  await client.query(rows.map(({ statement }) => statement).join(';'));
  await client.end();
  return temporaryDatabase;
}

/** Saves the rows and sequences of the public schema. No other transaction may be writing. */
export async function saveDatabaseSnapshot(database) {
  const tables = await selectTables(database);
  const restoreStatements = [
    'set constraints all deferred',
    buildDeleteStatement(tables, await selectTransactionId(database)),
    ...tables.map(buildInsertStatement),
    ...(await selectSequenceStatements(database)),
  ];
  const statements = [
    'create schema snapshot',
    ...tables.map(({ name, columns }) => `create table snapshot.${name} as select ${columns} from ${name}`),
    `create procedure snapshot.restore() language plpgsql as $$ begin ${restoreStatements.join(';')}; end $$`,
  ];
  await sql.raw(statements.join(';')).execute(database);
}

/** Undoes every change since `saveDatabaseSnapshot`, and empties the job queue. */
export async function restoreDatabaseSnapshot(database) {
  await sql`call snapshot.restore()`.execute(database);
}

/** Deletes the rows that were inserted or updated after `transactionId`. A row's `xmin` is its writer's ID. */
function buildDeleteStatement(tables, transactionId) {
  const deletions = tables.map(
    ({ name }) => `deleted_${name} as (delete from ${name} where age(xmin) < age('${transactionId}'::xid))`,
  );
  return `with ${deletions.join()} delete from graphile_worker._private_jobs`;
}

function buildInsertStatement({ name, columns, keyColumns }) {
  return `
    insert into ${name} (${columns}) overriding system value
    select * from snapshot.${name} where (${keyColumns}) in (
      select ${keyColumns} from snapshot.${name} except select ${keyColumns} from public.${name}
    )
  `;
}

/** In creation order, so that an insert trigger finds the rows that it reads. */
async function selectTables(database) {
  const { rows } = await sql`
    select
      relname as name,
      string_agg(quote_ident(attname), ',') filter (where attgenerated = '') as columns,
      string_agg(quote_ident(attname), ',') filter (where indkey is null or attnum = any (indkey)) as key_columns
    from pg_class
    join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
    left join pg_index on indrelid = pg_class.oid and indisprimary
    where relnamespace = 'public'::regnamespace and relkind = 'r' and not relname ^@ 'kysely_'
    group by pg_class.oid
    order by pg_class.oid
  `.execute(database);
  return rows;
}

async function selectTransactionId(database) {
  return (await sql`select pg_current_xact_id()::xid as id`.execute(database)).rows[0].id;
}

async function selectSequenceStatements(database) {
  const { rows } = await sql`select * from pg_sequences where schemaname = 'public'`.execute(database);
  return rows.map(
    ({ sequencename, lastValue, startValue }) =>
      `perform setval('${sequencename}', ${lastValue ?? startValue}, ${lastValue !== null})`,
  );
}
