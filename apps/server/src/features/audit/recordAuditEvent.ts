import type { Dependencies } from '../../dependencies';
import type { AuditEvent } from './tables';

/** Await this before responding to a read. For a change, pass its transaction as `database`. */
export async function recordAuditEvent(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  event: AuditEvent,
): Promise<void> {
  await database
    .insertInto('auditEvents')
    .values({ ...event, at: clock.now() })
    .execute();
}
