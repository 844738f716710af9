import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table complaints
      add column rating integer check (rating between 1 and 5),
      add column reminded_at timestamptz;
    create index complaints_similar_index on complaints (category, lat, lng) where resolved_at is null;

    create table complaint_escalations (
      complaint_uuid uuid not null references complaints,
      reason text not null check (reason in ('overdue', 'secondReopen')),
      at timestamptz not null,
      primary key (complaint_uuid, reason)
    );

    create table complaint_followers (
      complaint_uuid uuid not null references complaints,
      uid uuid not null references users,
      primary key (complaint_uuid, uid)
    );
    create index complaint_followers_uid_index on complaint_followers (uid);

    create table notifications (
      id uuid primary key,
      sequence_no bigint generated always as identity,
      -- No foreign key: its lock on the user, taken after the lock on the complaint, could deadlock with an account
      -- deletion, which takes them in the opposite order. A users row is never deleted.
      uid uuid not null,
      complaint_uuid uuid not null references complaints,
      type text not null,
      audience text not null check (audience in ('owner', 'follower', 'official')),
      texts jsonb not null,
      is_read boolean not null default false,
      created_at timestamptz not null
    );
    create index notifications_reader_index on notifications (uid, sequence_no);

    create table push_tokens (
      push_token text primary key,
      session_token_hash bytea not null unique references sessions on delete cascade
    );

    create table push_deliveries (
      id bigint generated always as identity primary key,
      notification_id uuid not null references notifications on delete cascade,
      push_token text not null references push_tokens on delete cascade,
      state text not null default 'pending' check (state in ('pending', 'sent', 'failed')),
      attempt_count integer not null default 0,
      due_at timestamptz not null,
      ticket_id text,
      error_code text
    );
    create index push_deliveries_due_index on push_deliveries (state, due_at);
    create index push_deliveries_notification_index on push_deliveries (notification_id);
    create index push_deliveries_token_index on push_deliveries (push_token);
  `.execute(database);
}
