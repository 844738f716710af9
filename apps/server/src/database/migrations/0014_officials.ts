import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- An invited official is active and has no password yet.
    alter table users
      drop constraint users_check1,
      add constraint users_password_check check (password_hash is not null or not active or role = 'official');
    alter table password_resets alter column requested_at drop not null;

    create index audit_events_time_index on audit_events (at, sequence_no);
    create index audit_events_action_index on audit_events (action, at, sequence_no);
    create index audit_events_actor_index on audit_events (actor_uid, at, sequence_no);
    create index audit_events_actor_action_index on audit_events (actor_uid, action, at, sequence_no);
    create index audit_events_subject_index on audit_events ((subject_uids[1]), at, sequence_no);
  `.execute(database);
}
