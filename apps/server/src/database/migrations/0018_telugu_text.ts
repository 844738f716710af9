import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table pois
      add column name_telugu text not null default '',
      add column details_telugu text not null default '';

    alter table contacts
      add column department_telugu text not null default '',
      add column designation_telugu text not null default '';
  `.execute(database);
}
