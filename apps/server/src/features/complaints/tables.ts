import type {
  ComplaintKind,
  ComplaintStatus,
  Correction,
  EscalationReason,
  ForwardState,
  ResolutionCode,
} from '@civic/contract';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface ComplaintTables {
  complaints: {
    /** The client's idempotency key. Other tables refer to it as `complaintUuid`. */
    id: string;
    sequenceNo: GeneratedAlways<string>;
    /** The grievance system's ID. */
    complaintId: string | null;
    uid: string;
    name: string;
    mobile: string | null;
    kind: ComplaintKind;
    /** The kind of the form that the citizen filled in. Null until a supervisor corrects the category. */
    submittedKind: ComplaintKind | null;
    category: string;
    description: string;
    photoIds: string[];
    /** The members of `photoIds` that a supervisor has hidden from the locality feed. */
    hiddenPhotoIds: Generated<string[]>;
    lat: number;
    lng: number;
    address: string | null;
    postcode: string | null;
    areaId: string | null;
    area: string | null;
    locality: string | null;
    wardNo: number | null;
    landmark: string | null;
    binId: string | null;
    status: ComplaintStatus;
    assignedTo: string | null;
    reopenCount: Generated<number>;
    resolutionCode: ResolutionCode | null;
    /** Null exactly while the complaint is open. The indexes of open complaints have this condition. */
    resolvedAt: Date | null;
    rating: number | null;
    /** When the owner was reminded that the latest resolution will close. */
    remindedAt: Date | null;
    dueAt: Date | null;
    /** `dueAt`, or infinity if that is null: the queue's sort key. */
    dueOrder: GeneratedAlways<Date>;
    createdAt: Date;
    updatedAt: Date;
    forwardState: Generated<ForwardState>;
    /** Set while a request or a job is calling the grievance system. */
    forwardLeaseExpiresAt: Date | null;
    forwardFailureCount: Generated<number>;
    forwardRefusalStatus: number | null;
    searchVector: GeneratedAlways<string>;
  };
  complaintEvents: {
    complaintUuid: string;
    sequenceNo: GeneratedAlways<string>;
    /** The idempotency key of the request that wrote the event. */
    requestId: string | null;
    at: Date;
    byUid: string | null;
    fromStatus: ComplaintStatus | null;
    toStatus: ComplaintStatus;
    assignedTo: string | null;
    remark: Generated<string>;
    resolutionCode: ResolutionCode | null;
    photoId: string | null;
  };
  complaintEscalations: { complaintUuid: string; reason: EscalationReason; at: Date };
  complaintCorrections: Pick<Correction, 'field' | 'fromValue' | 'toValue'> & {
    complaintUuid: string;
    sequenceNo: GeneratedAlways<string>;
    at: Date;
    byUid: string;
  };
}

export type ComplaintRow = Selectable<ComplaintTables['complaints']>;
