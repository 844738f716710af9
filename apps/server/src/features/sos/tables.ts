import type { SosForwardState, SosOutcome, SosStatus, SosType } from '@civic/contract';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface SosTables {
  /** Triggers publish each committed insert, and each change that an operator can see, to `LiveEvents`. */
  sosAlerts: {
    /** The client's idempotency key. */
    id: string;
    sequenceNo: GeneratedAlways<string>;
    /** The command centre's ID. */
    alertId: string | null;
    uid: string;
    name: string;
    mobile: string | null;
    type: SosType;
    status: SosStatus;
    lat: number | null;
    lng: number | null;
    accuracyM: number | null;
    locatedAt: Date | null;
    address: string | null;
    raisedAt: Date;
    createdAt: Date;
    falseAlarmReportedAt: Date | null;
    acknowledgedAt: Date | null;
    acknowledgedBy: string | null;
    closedAt: Date | null;
    closedBy: string | null;
    outcome: SosOutcome | null;
    remark: Generated<string>;
    /** Counts the later changes that the command centre needs: the citizen's, and a closing before delivery. */
    revision: Generated<number>;
    /** `delivered` means that the command centre has the current `revision`. */
    forwardState: Generated<SosForwardState>;
    /** Set while a request or a job is calling the command centre. */
    forwardLeaseExpiresAt: Date | null;
    /** When a job last made an attempt, or an official asked for one. */
    forwardAttemptedAt: Date | null;
    forwardFailureCount: Generated<number>;
    /** Null in the `refused` state if this server, not the command centre, stopped the attempts. */
    forwardRefusalStatus: number | null;
    searchVector: GeneratedAlways<string>;
  };
}

export type SosAlertRow = Selectable<SosTables['sosAlerts']>;
