import {
  type ActorRole,
  getActorRoles,
  getReopenDeadline,
  getReopenError,
  getTransitionError,
  MAX_REOPEN_COUNT,
  type ResolutionCode,
  type User,
} from '@civic/contract';
import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import { isUniqueViolation } from '../../database/errors';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Dependencies } from '../../dependencies';
import { createIdConflictError, createInputError, createNotFoundError, RequestError } from '../../http/RequestError';
import { isActiveOfficial } from '../accounts/isActiveOfficial';
import { notifyStatusChange } from '../notifications/complaintNotifications';
import { attachPhotos } from '../photos/service';
import { escalateComplaint } from './escalation';
import type { ComplaintRow, ComplaintTables } from './tables';

/** Each field is a column of the event that the change writes. `requestId` is the idempotency key. */
export type StatusChange = { requestId?: string; remark?: string; photoId?: string } & (
  | { toStatus: 'Assigned'; assignedTo: string }
  | { toStatus: 'Resolved'; resolutionCode: ResolutionCode }
  | { toStatus: 'Registered' | 'InProgress' | 'Reopened' | 'Closed' }
);

interface Transition {
  actor: User | 'system';
  change: StatusChange;
  /** If present, the change is refused unless the complaint has this `reopenCount`. */
  expectedReopenCount?: number;
  /** If present, an assignment is refused unless the complaint has this officer. Null means that it has none. */
  expectedOfficerUid?: string | null;
  /** Whether `actor` is deactivating the assignee. That can change hundreds of complaints, so nobody is notified. */
  isHandover?: boolean;
}

export class OfficerChangedError extends RequestError {
  constructor(expectedOfficerUid: string | null, assignedTo: string | null) {
    super('invalidTransition', `Officer changed: expectedOfficerUid=${expectedOfficerUid}, assignedTo=${assignedTo}`);
  }
}

const STATE_COLUMNS = ['id', 'uid', 'status', 'assignedTo', 'reopenCount', 'resolvedAt', 'resolutionCode'] as const;
type ComplaintState = Pick<ComplaintRow, (typeof STATE_COLUMNS)[number]>;

/**
 * The only function that changes a complaint's status. A repeat of `change.requestId` changes nothing.
 * If `database` is a transaction, the change becomes part of it.
 */
export async function transitionComplaint(
  dependencies: Dependencies,
  id: string,
  transition: Transition,
): Promise<void> {
  const { database, clock } = dependencies;
  async function applyTransition(transaction: Database): Promise<void> {
    let [complaint] = await lockComplaint(transaction, { id });
    if (!complaint) throw createNotFoundError('Complaint', id);
    if (await isRepeatedRequest(transaction, id, transition)) return;
    if (getRoles(transition, complaint).length === 0) throw createNotFoundError('Complaint', id);

    const { expectedReopenCount = complaint.reopenCount } = transition;
    if (expectedReopenCount !== complaint.reopenCount) {
      throw new RequestError(
        'invalidTransition',
        `Complaint was reopened: expectedReopenCount=${expectedReopenCount}, reopenCount=${complaint.reopenCount}`,
      );
    }

    const now = clock.now();
    const fromStatus = complaint.status;
    const steps = await planSteps(transaction, complaint, transition, now);
    if (steps.length === 0) return;
    complaint = await applySteps(transaction, complaint, steps, now);
    if (transition.isHandover) return;

    const { toStatus } = transition.change;
    const transactionDependencies = { ...dependencies, database: transaction };
    await notifyStatusChange(transactionDependencies, id, { fromStatus, toStatus, actorUid: getActorUid(transition) });
    if (toStatus === 'Reopened' && complaint.reopenCount === MAX_REOPEN_COUNT) {
      await escalateComplaint(transactionDependencies, id, 'secondReopen');
    }
  }
  await (database.isTransaction ? applyTransition(database) : database.transaction().execute(applyTransition));
}

const lockComplaint = prepareQuery((transaction, { id }: Placeholders<{ id: string }>) =>
  transaction.selectFrom('complaints').select(STATE_COLUMNS).where('id', '=', id).forNoKeyUpdate(),
);

const selectRequestEvent = prepareQuery((transaction, { requestId }: Placeholders<{ requestId: string }>) =>
  transaction.selectFrom('complaintEvents').select(['complaintUuid', 'byUid']).where('requestId', '=', requestId),
);

/** Throws if `change.requestId` was used by another user or on another complaint. */
async function isRepeatedRequest(transaction: Database, id: string, { actor, change }: Transition): Promise<boolean> {
  if (change.requestId === undefined || actor === 'system') return false;
  const [event] = await selectRequestEvent(transaction, { requestId: change.requestId });
  if (event && (event.byUid !== actor.uid || event.complaintUuid !== id)) throw createIdConflictError(change.requestId);
  return event !== undefined;
}

function getActorUid({ actor }: Transition): string | null {
  return actor === 'system' ? null : actor.uid;
}

function getRoles({ actor, isHandover }: Transition, complaint: ComplaintState): ActorRole[] {
  if (isHandover) return ['administrator'];
  return actor === 'system' ? ['system'] : getActorRoles(actor, complaint);
}

/** Checks the rules that the transition table cannot express, and adds the steps that `transition` implies. */
async function planSteps(
  transaction: Database,
  complaint: ComplaintState,
  transition: Transition,
  now: Date,
): Promise<Transition[]> {
  const { actor, change, expectedOfficerUid = complaint.assignedTo } = transition;
  const { id, status, assignedTo, resolvedAt } = complaint;
  switch (change.toStatus) {
    case 'Assigned': {
      if (change.assignedTo === assignedTo && resolvedAt === null) return [];
      if (expectedOfficerUid !== assignedTo) throw new OfficerChangedError(expectedOfficerUid, assignedTo);
      if (await isActiveOfficial(transaction, change.assignedTo)) return [transition];
      throw createInputError({ officerUid: 'unknownOfficer' });
    }
    case 'Registered':
    case 'InProgress':
      return [transition];
    case 'Resolved':
      return status === 'Assigned' ? [{ actor, change: { toStatus: 'InProgress' } }, transition] : [transition];
    case 'Reopened': {
      const errorCode = getReopenError(complaint, now);
      if (errorCode) throw new RequestError(errorCode, `Complaint cannot be reopened: id=${id}, status=${status}`);
      if (assignedTo === null || !(await isActiveOfficial(transaction, assignedTo))) return [transition];
      return [transition, { actor: 'system', change: { toStatus: 'Assigned', assignedTo } }];
    }
    case 'Closed':
      // The complaint may have been reopened, resolved again or closed since the closing job selected it.
      return status === 'Resolved' && resolvedAt && now >= getReopenDeadline(resolvedAt) ? [transition] : [];
  }
}

/** Checks each step against the transition table, then writes their events and the complaint's final state. */
async function applySteps(
  transaction: Database,
  complaint: ComplaintState,
  steps: Transition[],
  now: Date,
): Promise<ComplaintState> {
  const events: Insertable<ComplaintTables['complaintEvents']>[] = [];
  const columns: Updateable<ComplaintTables['complaints']> = { updatedAt: now };
  let state = complaint;
  for (const step of steps) {
    const { id: complaintUuid, status: fromStatus } = state;
    const { toStatus, photoId } = step.change;
    const errorCode = getTransitionError(fromStatus, toStatus, getRoles(step, state));
    if (errorCode) throw new RequestError(errorCode, `Status transition refused: from=${fromStatus}, to=${toStatus}`);

    const byUid = getActorUid(step);
    if (photoId && byUid) {
      await attachPhotos(transaction, { photoIds: [photoId], uploaderUid: byUid, complaintUuid, fieldName: 'photoId' });
    }
    events.push({ ...step.change, complaintUuid, at: now, byUid, fromStatus });
    Object.assign(columns, { status: toStatus }, getChangedColumns(state, step.change, now));
    state = { ...state, ...columns };
  }

  await transaction
    .with('events', (query) => query.insertInto('complaintEvents').values(events))
    .updateTable('complaints')
    .set(columns)
    .where('id', '=', complaint.id)
    .execute()
    .catch((error: unknown) => {
      // The row lock does not exclude a concurrent request that uses this requestId on another complaint.
      const requestId = events.find((event) => event.requestId)?.requestId;
      throw requestId && isUniqueViolation(error, 'complaint_events_request_key')
        ? createIdConflictError(requestId)
        : error;
    });
  return state;
}

function getChangedColumns(
  complaint: ComplaintState,
  change: StatusChange,
  now: Date,
): Updateable<ComplaintTables['complaints']> {
  switch (change.toStatus) {
    case 'Registered':
      return { assignedTo: null };
    case 'Assigned':
      return { assignedTo: change.assignedTo };
    case 'Resolved':
      return { resolvedAt: now, resolutionCode: change.resolutionCode };
    case 'Reopened':
      return {
        assignedTo: null,
        resolvedAt: null,
        resolutionCode: null,
        rating: null,
        remindedAt: null,
        reopenCount: complaint.reopenCount + 1,
      };
    case 'InProgress':
    case 'Closed':
      return {};
  }
}
