import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table health_updates (
      id uuid primary key,
      sequence_no bigint generated always as identity,
      uid uuid not null references users,
      age integer not null,
      symptoms text[] not null,
      other_symptom text,
      quarantine_start date not null,
      updated_at timestamptz not null,
      is_latest boolean not null,
      has_breathlessness boolean not null generated always as ('breathlessness' = any (symptoms)) stored
    );
    create index health_updates_owner_index on health_updates (uid, sequence_no);
    create unique index health_updates_latest_key on health_updates (uid) where is_latest;
    create index health_updates_priority_index on health_updates (has_breathlessness, sequence_no) where is_latest;

    create table audit_events (
      sequence_no bigint generated always as identity primary key,
      at timestamptz not null,
      actor_uid uuid references users,
      action text not null,
      subject_uids uuid[] not null,
      details jsonb not null
    );
  `.execute(database);
}
