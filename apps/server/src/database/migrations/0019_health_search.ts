import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Returns every run of three characters in a text. An index of them serves a substring search without an extension.
    create function list_trigrams(source text) returns text[] language plpgsql immutable cost 1000 as $$
    declare
      trigrams text[] := '{}';
    begin
      for start_index in 1..length(source) - 2 loop
        trigrams := trigrams || substr(source, start_index, 3);
      end loop;
      return trigrams;
    end $$;

    -- Not a partial index, because the planner ignores the statistics of a partial index's expression.
    create index users_search_index on users
      using gin (list_trigrams(translate(lower(name), ' .''’-\u200c\u200d', '') || ' ' || coalesce(mobile, '')))
      with (fastupdate = off);
    analyze users;
  `.execute(database);
}
