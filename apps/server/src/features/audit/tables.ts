import type { AuditAction, AuditContent } from '@civic/contract';
import type { GeneratedAlways } from 'kysely';

interface AuditParticipants {
  /** Null for a command that runs on the server. */
  actorUid: string | null;
  /** The users whose data the action read or changed. */
  subjectUids: string[];
}

/** The log outlives account deletion, so `details` never holds a resident's personal data. */
export type AuditEvent = AuditParticipants & AuditContent;

export interface AuditTables {
  /** Append-only. */
  auditEvents: AuditParticipants & {
    sequenceNo: GeneratedAlways<string>;
    at: Date;
    action: AuditAction;
    details: object;
  };
}
