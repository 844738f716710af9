import type { ComplaintStatus, EscalationReason } from '@civic/contract';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { IS_INVITED } from '../officials/queries';
import { type NotificationSubject, selectSubject } from './subject';
import { type AddressedContent, writeNotifications } from './writeNotifications';

// Who is notified of what. Call each function after the change, with its transaction as `dependencies.database`.

interface AppliedChange {
  fromStatus: ComplaintStatus;
  /** The requested status. The steps that it implies are not notified. */
  toStatus: ComplaintStatus;
  actorUid: string | null;
}

export async function notifyStatusChange(
  dependencies: Dependencies,
  complaintUuid: string,
  change: AppliedChange,
): Promise<void> {
  const subject = await selectSubject(dependencies.database, complaintUuid);
  await writeNotifications(dependencies, subject, buildStatusNotifications(subject, change));
}

function buildStatusNotifications(subject: NotificationSubject, change: AppliedChange): AddressedContent[] {
  const owner = { audience: 'owner', readerUids: subject.ownerUids } as const;
  const followers = { audience: 'follower', readerUids: subject.followerUids } as const;
  const assigneeUids = subject.assigneeUids.filter((uid) => uid !== change.actorUid);
  const assignee = { audience: 'official', readerUids: assigneeUids } as const;

  switch (change.toStatus) {
    case 'Assigned': {
      const newTask = { ...assignee, type: 'newTask' } as const;
      // Citizens do not see who the officer is, so this reassignment changes nothing for them.
      if (change.fromStatus === 'Assigned') return [newTask];
      return [newTask, { ...owner, type: 'assigned' }, { ...followers, type: 'assigned' }];
    }
    case 'InProgress':
      return [owner, followers].map((readers) => ({ ...readers, type: 'inProgress' }));
    case 'Resolved':
      return [owner, followers].map((readers) => ({ ...readers, type: 'resolved' }));
    case 'Reopened':
      return [assignee, followers].map((readers) => ({ ...readers, type: 'reopened' }));
    case 'Registered':
    case 'Closed':
      return [];
  }
}

/** Tells the complaint's officer, unless that is `actorUid`, that it is their task. Its owner is told nothing. */
export function notifyNewAssignee(dependencies: Dependencies, complaintUuid: string, actorUid: string): Promise<void> {
  return notifyStatusChange(dependencies, complaintUuid, { fromStatus: 'Assigned', toStatus: 'Assigned', actorUid });
}

export async function notifyOwner(
  dependencies: Dependencies,
  complaintUuid: string,
  type: 'closingSoon' | 'complaintIdIssued',
): Promise<void> {
  const subject = await selectSubject(dependencies.database, complaintUuid);
  await writeNotifications(dependencies, subject, [{ type, audience: 'owner', readerUids: subject.ownerUids }]);
}

export async function notifySupervisors(
  dependencies: Dependencies,
  complaintUuid: string,
  reason: EscalationReason,
): Promise<void> {
  const subject = await selectSubject(dependencies.database, complaintUuid);
  const readerUids = await selectSupervisorUids(dependencies.database, subject.wardNo);
  await writeNotifications(dependencies, subject, [{ type: 'escalated', reason, audience: 'official', readerUids }]);
}

/** Returns the supervisors of `wardNo`, or every supervisor if that ward has none who can sign in. */
async function selectSupervisorUids(database: Database, wardNo: number | null): Promise<string[]> {
  const supervisors = await database
    .selectFrom('users')
    .select(['uid', 'wardNos', IS_INVITED.as('isInvited')])
    .where('role', '=', 'official')
    .where('active', '=', true)
    .where(sql<SqlBool>`'assignComplaints' = any(permissions)`)
    .execute();
  const wardSupervisors = supervisors.filter(({ wardNos }) => wardNo !== null && wardNos.includes(wardNo));
  const hasActiveWardSupervisor = wardSupervisors.some(({ isInvited }) => !isInvited);
  return (hasActiveWardSupervisor ? wardSupervisors : supervisors).map(({ uid }) => uid);
}
