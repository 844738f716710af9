import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add column portal_user_id text unique,
      add column language text not null default 'en' check (language in ('en', 'te')),
      alter column password_hash drop not null,
      add check (password_hash is not null or not active);

    create table password_resets (
      uid uuid primary key references users on delete cascade,
      requested_at timestamptz not null,
      code_hash text,
      expires_at timestamptz,
      attempt_count integer not null default 0,
      check ((code_hash is null) = (expires_at is null))
    );
  `.execute(database);
}
