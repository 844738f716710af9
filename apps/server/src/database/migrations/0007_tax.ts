import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table tax_accounts (
      id uuid primary key default gen_random_uuid(),
      sequence_no bigint generated always as identity,
      uid uuid not null references users,
      type text not null check (type in ('property', 'vacantLand')),
      assessment_no text not null,
      owner_name text not null,
      added_at timestamptz not null,
      deleted_at timestamptz,
      unique (uid, assessment_no)
    );
    create index tax_accounts_deleted_index on tax_accounts (deleted_at) where deleted_at is not null;

    create table bill_snapshots (
      account_id uuid primary key references tax_accounts on delete cascade,
      outstanding numeric not null,
      due_date date,
      lines jsonb not null,
      fetched_at timestamptz not null
    );
  `.execute(database);
}
