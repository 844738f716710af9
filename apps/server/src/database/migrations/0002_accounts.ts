import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      uid uuid primary key default gen_random_uuid(),
      username text not null,
      password_hash text not null,
      name text not null,
      email text not null,
      mobile text,
      area_id text references areas,
      role text not null check (role in ('citizen', 'official')),
      department text,
      designation text,
      ward_nos integer[] not null default '{}',
      permissions text[] not null default '{}',
      active boolean not null default true,
      created_at timestamptz not null,
      check (role = 'official' or permissions = '{}')
    );
    create unique index users_username_key on users (lower(username));
    create unique index users_email_key on users (lower(email));
    create index users_area_index on users (area_id) include (uid);
    create index users_officials_index on users (name) where role = 'official';

    create table sessions (
      token_hash bytea primary key,
      uid uuid not null references users on delete cascade,
      created_at timestamptz not null,
      expires_at timestamptz
    );
    create index sessions_uid_index on sessions (uid);
    create index sessions_expiry_index on sessions (expires_at) where expires_at is not null;

    -- Unlogged: a database crash only resets the counters.
    create unlogged table rate_limits (
      key_hash bytea primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
