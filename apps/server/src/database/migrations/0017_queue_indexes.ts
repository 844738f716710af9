import { type Kysely, sql } from 'kysely';

/** GIN intersects any of its columns. Without an extension it indexes a scalar only as an element of an array. */
const SEARCH_INDEX_COLUMNS = sql`
  (array[(created_at at time zone 'Asia/Kolkata')::date]),
  (array[assigned_to]),
  (array[ward_no]),
  (array[category]),
  list_telugu_prefixes(search_vector),
  search_vector,
  (array[status])
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- First, because taking this exclusive lock later could deadlock with a write of another instance.
    drop index
      complaints_assignee_index,
      complaints_category_index,
      complaints_dashboard_index,
      complaints_open_category_index,
      complaints_open_index,
      complaints_open_registration_index,
      complaints_open_status_index,
      complaints_open_ward_index,
      complaints_position_index,
      complaints_search_index,
      complaints_status_index,
      complaints_ward_index,
      complaints_ward_registration_index;

    -- PostgreSQL checks a filter on the columns after sequence_no without reading the complaint.
    create index complaints_open_queue_index
      on complaints (due_order, sequence_no, created_at, assigned_to, ward_no, status, category)
      where resolved_at is null;
    create index complaints_status_history_index
      on complaints (status, created_at, sequence_no, assigned_to, ward_no, category) where status <> 'Closed';
    create index complaints_assignee_history_index
      on complaints (assigned_to, created_at, sequence_no, ward_no, category) where assigned_to is not null;
    create index complaints_ward_history_index on complaints (ward_no, created_at, sequence_no, category);
    create index complaints_category_history_index on complaints (category, created_at, sequence_no);
    create index complaints_map_index on complaints (lat, lng) include (due_order, sequence_no, resolved_at);

    -- Returns the prefixes, of up to 20 characters, of each word that starts in the Telugu block (U+0C00 to U+0C7F).
    create function list_telugu_prefixes(words tsvector) returns text[] language plpgsql immutable cost 1000 as $$
    declare
      word text;
      prefixes text[] := '{}';
    begin
      foreach word in array tsvector_to_array(words) loop
        continue when ascii(word) not between 3072 and 3199;
        for prefix_length in 1..least(length(word), 20) loop
          prefixes := prefixes || left(word, prefix_length);
        end loop;
      end loop;
      return prefixes;
    end $$;

    -- Every search reads the whole list of pending entries, whose default limit is 4096 kB.
    create index complaints_open_search_index on complaints using gin (${SEARCH_INDEX_COLUMNS})
      with (gin_pending_list_limit = 256) where resolved_at is null;
    create index complaints_resolved_search_index on complaints using gin (${SEARCH_INDEX_COLUMNS})
      with (gin_pending_list_limit = 256) where resolved_at is not null;
  `.execute(database);
}
