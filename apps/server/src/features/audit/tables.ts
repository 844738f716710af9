import type { GeneratedAlways } from 'kysely';

export interface AuditEvent {
  /** Null for a command that runs on the server. */
  actorUid: string | null;
  action:
    | 'listHealthUpdates'
    | 'readHealthHistory'
    | 'exportComplaints'
    | 'hideFeedPhoto'
    | 'showFeedPhoto'
    | 'saveCityRecord'
    | 'importCityData'
    | 'replaceWardBoundaries'
    | 'retryDeliveries';
  /** The users whose data the action read or changed. */
  subjectUids: string[];
  /** The action's parameters. The log outlives account deletion, so these never hold personal data. */
  details: object;
}

export interface AuditTables {
  /** Append-only. */
  auditEvents: AuditEvent & { sequenceNo: GeneratedAlways<string>; at: Date };
}
