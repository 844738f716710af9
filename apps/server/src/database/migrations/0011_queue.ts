import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table complaints
      add column hidden_photo_ids uuid[] not null default '{}',
      add column submitted_kind text;

    create table complaint_corrections (
      complaint_uuid uuid not null references complaints,
      sequence_no bigint generated always as identity,
      at timestamptz not null,
      by_uid uuid not null references users,
      field text not null check (field in ('wardNo', 'category')),
      from_value text,
      to_value text not null,
      primary key (complaint_uuid, sequence_no)
    );

    create index complaints_registration_index on complaints (created_at, sequence_no);
    create index complaints_open_ward_index on complaints (ward_no, due_order, sequence_no) where resolved_at is null;
    create index complaints_open_category_index on complaints (category, due_order, sequence_no)
      where resolved_at is null;
    create index complaints_open_status_index on complaints (status, due_order, sequence_no) where resolved_at is null;
    create index complaints_open_registration_index on complaints (created_at) where resolved_at is null;
    create index complaints_ward_registration_index on complaints (ward_no, created_at, sequence_no);
    create index complaints_position_index on complaints (lat, lng);
    create index complaints_open_position_index on complaints (lat, lng) include (due_order, sequence_no, resolved_at)
      where resolved_at is null;

    -- Reversed, so that a search for the last digits of an ID is a prefix search.
    drop index complaints_complaint_id_index;
    create index complaints_id_suffix_index
      on complaints (reverse(upper(translate(complaint_id, '-/ ', ''))) text_pattern_ops);
  `.execute(database);
}
