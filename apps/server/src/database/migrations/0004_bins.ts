import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table bins (
      id text primary key,
      id_key text not null unique generated always as (regexp_replace(upper(id), '^BIN|[^A-Z0-9]', '', 'g')) stored,
      qr_payload text not null unique,
      ward_no integer not null,
      lat double precision not null,
      lng double precision not null,
      officer_uid uuid references users,
      active boolean not null default true
    );

    alter table complaints add column landmark text, add column bin_id text references bins;
    create index complaints_feed_index on complaints (locality, sequence_no) where kind = 'sanitation';
    create index complaints_feed_status_index on complaints (locality, status, sequence_no)
      where kind = 'sanitation' and status <> 'Closed';
    create index complaints_done_index on complaints (assigned_to, resolved_at, sequence_no)
      where resolved_at is not null;
  `.execute(database);
}
