import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table overview_snapshots (
      period text primary key,
      first_day text not null,
      computed_at timestamptz not null,
      trend json not null,
      groups json not null
    );

    create index complaints_open_group_index on complaints (ward_no, assigned_to, due_order) where resolved_at is null;
    create index complaints_resolution_index on complaints (resolved_at) where resolved_at is not null;
  `.execute(database);
}
