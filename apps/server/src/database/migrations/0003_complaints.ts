import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table complaints (
      id uuid primary key,
      sequence_no bigint generated always as identity unique,
      complaint_id text,
      uid uuid not null references users,
      name text not null,
      mobile text,
      kind text not null check (kind in ('request', 'issue', 'bin', 'sanitation')),
      category text not null references categories,
      description text not null,
      photo_ids uuid[] not null,
      lat double precision not null,
      lng double precision not null,
      address text,
      postcode text,
      area_id text references areas,
      area text,
      locality text,
      ward_no integer,
      status text not null
        check (status in ('Registered', 'Assigned', 'InProgress', 'Resolved', 'Reopened', 'Closed')),
      assigned_to uuid references users,
      reopen_count integer not null default 0,
      resolution_code text,
      resolved_at timestamptz,
      due_at timestamptz,
      due_order timestamptz not null generated always as (coalesce(due_at, 'infinity')) stored,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      forward_state text not null default 'pending' check (forward_state in ('pending', 'delivered', 'refused')),
      forward_lease_expires_at timestamptz,
      forward_failure_count integer not null default 0,
      forward_refusal_status integer,
      search_vector tsvector not null generated always as (
        strip(to_tsvector('simple', translate(description || ' ' || coalesce(address, ''), './-', '   ')))
      ) stored,
      check ((resolved_at is not null) = (status in ('Resolved', 'Closed'))),
      check ((complaint_id is not null) = (forward_state = 'delivered'))
    );
    create index complaints_owner_index on complaints (uid, sequence_no);
    create index complaints_assignee_index on complaints (assigned_to, sequence_no) where assigned_to is not null;
    create index complaints_status_index on complaints (status, sequence_no) where status <> 'Closed';
    create index complaints_ward_index on complaints (ward_no, sequence_no);
    create index complaints_category_index on complaints (category, sequence_no);
    create index complaints_open_index on complaints (due_order, sequence_no) where resolved_at is null;
    create index complaints_open_assignee_index on complaints (assigned_to, due_order, sequence_no)
      where resolved_at is null;
    create index complaints_forward_index on complaints (forward_lease_expires_at) where forward_state = 'pending';
    create index complaints_complaint_id_index on complaints (upper(complaint_id));
    create index complaints_mobile_index on complaints (mobile);
    create index complaints_search_index on complaints using gin (search_vector);
    -- Taking these columns as independent, the planner expects few unassigned open complaints and sorts them all.
    create statistics complaints_state_statistics (mcv) on assigned_to, resolved_at from complaints;

    create table photos (
      id uuid primary key,
      uid uuid not null references users,
      complaint_uuid uuid references complaints,
      uploaded_at timestamptz not null
    );
    create index photos_unattached_index on photos (uploaded_at) where complaint_uuid is null;

    create table complaint_events (
      complaint_uuid uuid not null references complaints,
      sequence_no bigint generated always as identity,
      request_id uuid,
      at timestamptz not null,
      by_uid uuid references users,
      from_status text,
      to_status text not null,
      assigned_to uuid references users,
      remark text not null default '',
      resolution_code text,
      photo_id uuid references photos,
      primary key (complaint_uuid, sequence_no)
    );
    create unique index complaint_events_request_key on complaint_events (request_id) where request_id is not null;
    create index complaint_events_photo_index on complaint_events (photo_id) where photo_id is not null;
  `.execute(database);
}
