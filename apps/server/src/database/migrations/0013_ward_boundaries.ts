import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table ward_polygons (
      id integer primary key generated always as identity,
      ward_no integer not null,
      outer_ring polygon not null,
      holes polygon[] not null,
      bounds box not null generated always as (box(outer_ring)) stored,
      simplified_rings jsonb not null,
      imported_at timestamptz not null
    );
    create index ward_polygons_bounds_index on ward_polygons using gist (bounds);
  `.execute(database);
}
