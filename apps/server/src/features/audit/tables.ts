import type { AuditAction } from '@civic/contract';
import type { GeneratedAlways } from 'kysely';

export interface AuditEvent {
  /** Null for a command that runs on the server. */
  actorUid: string | null;
  action: AuditAction;
  /** The users whose data the action read or changed. */
  subjectUids: string[];
  /** The action's parameters. The log outlives account deletion, so these never hold a resident's personal data. */
  details: object;
}

export interface AuditTables {
  /** Append-only. */
  auditEvents: AuditEvent & { sequenceNo: GeneratedAlways<string>; at: Date };
}
