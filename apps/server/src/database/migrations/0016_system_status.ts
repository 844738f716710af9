import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table latest_system_calls (
      system text not null,
      is_success boolean not null,
      at timestamptz not null,
      cause text,
      detail text not null,
      primary key (system, is_success),
      check (is_success = (cause is null))
    );

    create index complaints_refused_index on complaints (created_at) where forward_state = 'refused';

    alter table sos_alerts
      add column forward_attempted_at timestamptz,
      drop constraint sos_alerts_forward_state_check,
      add constraint sos_alerts_forward_state_check
        check (forward_state in ('pending', 'delivered', 'refused', 'expired'));
    create index sos_alerts_pending_index on sos_alerts (sequence_no) where forward_state = 'pending';
  `.execute(database);
}
