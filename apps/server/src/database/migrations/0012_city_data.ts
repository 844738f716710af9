import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table contacts add column active boolean not null default true;

    create index bins_ward_list_index on bins (ward_no, id);
    create index bins_officer_list_index on bins (officer_uid, id);
    create index pois_position_index on pois (kind, lat, lng) where active;
    create index pois_list_index on pois (kind, lower(name), id);
    create index contacts_list_index on contacts (lower(department), sort_order, id);

    -- The catch-all categories stay last when the city adds others.
    update categories set sort_order = sort_order + 1000000 where code in ('otherIssue', 'otherSanitation');

    -- The feed selects sanitation complaints by locality, so that column must equal their area's, whoever edits areas.
    create function move_feed_complaints() returns trigger language plpgsql as $$
    begin
      update complaints set locality = new.locality
      where kind = 'sanitation' and locality = old.locality and area_id = old.id;
      return null;
    end $$;
    create trigger areas_locality_trigger after update of locality on areas
      for each row when (old.locality <> new.locality) execute function move_feed_complaints();

    -- The share lock makes an insert wait for a concurrent edit of its area, which cannot see the new row.
    create function copy_area_locality() returns trigger language plpgsql as $$
    begin
      select locality into new.locality from areas where id = new.area_id for share;
      return new;
    end $$;
    create trigger complaints_locality_trigger before insert on complaints
      for each row when (new.kind = 'sanitation') execute function copy_area_locality();
  `.execute(database);
}
