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
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Dependencies } from '../../dependencies';
import { createInputError, createNotFoundError, RequestError } from '../../http/RequestError';
import { lockActiveOfficial } from '../accounts/lockActiveOfficial';
import { preventAccountDeletion } from '../accounts/lockActiveUser';
import { notifyStatusChange } from '../notifications/complaintNotifications';
import { attachPhotos } from '../photos/attachments';
import { escalateComplaint } from './escalation';
import { type ComplaintUpdate, type NewEvent, storeStatusChange } from './storeStatusChange';
import type { ComplaintRow } from './tables';

/** Each field is a column of the event that the change writes. `requestId` is the idempotency key. */
export type StatusChange = { requestId?: string; remark?: string; photoId?: string } & (
  | { toStatus: 'Assigned'; assignedTo: string }
  | { toStatus: 'Resolved'; resolutionCode: ResolutionCode }
  | { toStatus: 'Registered' | 'InProgress' | 'Reopened' | 'Closed' }
);

export interface Transition {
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
 * The only function that changes a complaint's status. `dependencies.database` must be a transaction, which the change
 * becomes part of. A caller without one uses `commitTransition`.
 */
export async function transitionComplaint(
  dependencies: Dependencies,
  id: string,
  transition: Transition,
): Promise<void> {
  const { database: transaction, clock } = dependencies;
  if (!transaction.isTransaction) throw new Error(`Status change requires a transaction: id=${id}`);
  const { actor } = transition;
  if (actor !== 'system' && actor.role === 'citizen') await preventAccountDeletion(transaction, actor.uid);
  const [complaint] = await lockComplaint(transaction, { id });
  if (!complaint || getRoles(transition, complaint).length === 0) throw createNotFoundError('Complaint', id);
  const { expectedReopenCount = complaint.reopenCount } = transition;
  if (expectedReopenCount !== complaint.reopenCount) {
    throw new RequestError(
      'invalidTransition',
      `Complaint was reopened: expectedReopenCount=${expectedReopenCount}, reopenCount=${complaint.reopenCount}`,
    );
  }
  const now = clock.now();
  const steps = await planSteps(transaction, complaint, transition, now);
  if (steps.length === 0) return;
  const { reopenCount } = await applySteps(transaction, complaint, steps, now);
  if (transition.isHandover) return;

  const { toStatus } = transition.change;
  const actorUid = getActorUid(transition);
  await notifyStatusChange(dependencies, id, { fromStatus: complaint.status, toStatus, actorUid });
  if (toStatus === 'Reopened' && reopenCount === MAX_REOPEN_COUNT) {
    await escalateComplaint(dependencies, id, 'secondReopen');
  }
}

const lockComplaint = prepareQuery((transaction, { id }: Placeholders<{ id: string }>) =>
  transaction.selectFrom('complaints').select(STATE_COLUMNS).where('id', '=', id).forNoKeyUpdate(),
);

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
      if (await lockActiveOfficial(transaction, change.assignedTo)) return [transition];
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
      if (assignedTo === null || !(await lockActiveOfficial(transaction, assignedTo))) return [transition];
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
  const events: NewEvent[] = [];
  const columns: ComplaintUpdate = { updatedAt: now };
  let state = complaint;
  for (const step of steps) {
    const { id: complaintUuid, status: fromStatus } = state;
    const { toStatus, photoId, remark = '' } = step.change;
    const errorCode = getTransitionError(fromStatus, toStatus, getRoles(step, state));
    if (errorCode) throw new RequestError(errorCode, `Status transition refused: from=${fromStatus}, to=${toStatus}`);

    const byUid = getActorUid(step);
    if (photoId && byUid) {
      await attachPhotos(transaction, { photoIds: [photoId], uploaderUid: byUid, complaintUuid, fieldName: 'photoId' });
    }
    events.push({ complaintUuid, at: now, byUid, fromStatus, ...step.change, remark });
    Object.assign(columns, { status: toStatus }, getChangedColumns(state, step.change, now));
    state = { ...state, ...columns };
  }

  await storeStatusChange(transaction, complaint.id, columns, events);
  return state;
}

function getChangedColumns(complaint: ComplaintState, change: StatusChange, now: Date): ComplaintUpdate {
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
