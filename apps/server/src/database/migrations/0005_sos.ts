import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sos_alerts (
      id uuid primary key,
      sequence_no bigint generated always as identity unique,
      alert_id text,
      uid uuid not null references users,
      name text not null,
      mobile text,
      type text not null
        check (type in ('medical', 'crime', 'womenSafety', 'dogBite', 'residentialFire', 'industrialFire')),
      status text not null check (status in ('Sent', 'Acknowledged', 'Cancelled', 'Closed')),
      lat double precision,
      lng double precision,
      accuracy_m double precision,
      located_at timestamptz,
      address text,
      raised_at timestamptz not null,
      created_at timestamptz not null,
      false_alarm_reported_at timestamptz,
      acknowledged_at timestamptz,
      acknowledged_by uuid references users,
      closed_at timestamptz,
      closed_by uuid references users,
      outcome text,
      remark text not null default '',
      revision integer not null default 0,
      forward_state text not null default 'pending' check (forward_state in ('pending', 'delivered', 'refused')),
      forward_lease_expires_at timestamptz,
      forward_failure_count integer not null default 0,
      forward_refusal_status integer,
      search_vector tsvector not null generated always as (
        strip(to_tsvector('simple', translate(
          left(id::text, 8) || ' ' || coalesce(alert_id, '') || ' ' || coalesce(mobile, '') || ' ' || name || ' ' ||
            coalesce(address, ''),
          './-', '   '
        )))
      ) stored,
      check (num_nulls(lat, lng, located_at) in (0, 3)),
      check ((outcome is not null) = (status = 'Closed'))
    );
    create index sos_alerts_owner_index on sos_alerts (uid);
    create index sos_alerts_open_index on sos_alerts (sequence_no) where status in ('Sent', 'Acknowledged');
    create index sos_alerts_cancelled_index on sos_alerts (created_at) where status = 'Cancelled';
    create index sos_alerts_search_index on sos_alerts using gin (search_vector) with (fastupdate = off);

    create function publish_sos_alert() returns trigger language plpgsql as $$
      begin
        perform pg_notify('sos_alert_changed', new.id::text);
        return null;
      end
    $$;
    create trigger sos_alert_inserted after insert on sos_alerts for each row execute function publish_sos_alert();
    -- The condition leaves out the lease and the failure count, which change at every forwarding attempt.
    create trigger sos_alert_updated after update on sos_alerts for each row
      when (
        (old.status, old.revision, old.alert_id, old.forward_state, old.name) is distinct from
        (new.status, new.revision, new.alert_id, new.forward_state, new.name)
      )
      execute function publish_sos_alert();
  `.execute(database);
}
