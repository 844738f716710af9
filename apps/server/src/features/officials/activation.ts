import type { DeactivationRequest, Language } from '@civic/contract';
import type { Dependencies } from '../../dependencies';
import { createInputError } from '../../http/RequestError';
import { lockActiveOfficial } from '../accounts/lockActiveOfficial';
import { deletePasswordReset } from '../accounts/passwordReset';
import { deleteUserSessions } from '../accounts/sessions';
import { type StatusChange, transitionComplaint } from '../complaints/transitionComplaint';
import { notifyNewAssignee } from '../notifications/complaintNotifications';
import { changeOfficial, recordStaffAction, rejectLastAdministrator, type StaffAction } from './changeOfficial';
import { queueInvitation } from './invitations';
import { getOfficial } from './queries';

/** The successor is notified of this many tasks, the most urgent ones. Their task list shows the rest. */
const MAX_NOTIFIED_TASK_COUNT = 10;

/** Tells the complaint's owner why its status went back. The Telugu is model-written. */
const HANDOVER_REMARKS: Record<Language, string> = {
  en: 'The previous officer no longer handles this complaint.',
  te: 'మునుపటి అధికారి ఇకపై ఈ ఫిర్యాదును చూడరు.',
};

/**
 * Locks the official before their complaints. An assignment or reopen that reached the official first has therefore
 * committed, and its complaint is handed over too. A later one waits and then finds the official deactivated; the
 * complaint that it holds meanwhile is not yet an open task of the official, so the two cannot deadlock.
 */
export function deactivateAccount(
  poolDependencies: Dependencies,
  action: StaffAction,
  { successorUid }: DeactivationRequest,
): Promise<void> {
  const { uid } = action;
  return changeOfficial(poolDependencies, uid, async (dependencies, official) => {
    const { database } = dependencies;
    if (!official.active) return;
    await rejectLastAdministrator(database, official);
    await database.updateTable('users').set({ active: false }).where('uid', '=', uid).execute();
    if (successorUid && !(await lockActiveOfficial(database, successorUid))) {
      throw createInputError({ successorUid: 'unknownOfficer' });
    }

    const openTaskCount = await handOverTasks(dependencies, action, successorUid);
    const { numUpdatedRows } = await database
      .updateTable('bins')
      .set({ officerUid: successorUid })
      .where('officerUid', '=', uid)
      .executeTakeFirstOrThrow();
    // After the complaints: this deletes push tokens, and a status change locks its complaint and then push tokens.
    await deleteUserSessions(database, uid);
    await deletePasswordReset(database, uid);

    const successorName = successorUid && (await getOfficial(database, successorUid)).name;
    const details = { openTaskCount, binCount: Number(numUpdatedRows), successorName };
    await recordStaffAction(dependencies, action, { action: 'deactivateOfficial', details });
  });
}

/** Returns the number of tasks. */
async function handOverTasks(
  dependencies: Dependencies,
  { actor, uid }: StaffAction,
  successorUid: string | null,
): Promise<number> {
  const tasks = await dependencies.database
    .with('lockedTasks', (query) =>
      query
        .selectFrom('complaints')
        .select(['id', 'uid', 'dueOrder'])
        .where('assignedTo', '=', uid)
        .where('resolvedAt', 'is', null)
        // An account deletion locks its owner's complaints in this order too.
        .orderBy('sequenceNo')
        .forNoKeyUpdate(),
    )
    .selectFrom('lockedTasks')
    .innerJoin('users as owner', 'owner.uid', 'lockedTasks.uid')
    .select(['id', 'owner.language'])
    .orderBy('dueOrder')
    .execute();

  const change: StatusChange = successorUid
    ? { toStatus: 'Assigned', assignedTo: successorUid }
    : { toStatus: 'Registered' };
  for (const { id, language } of tasks) {
    const remark = HANDOVER_REMARKS[language];
    await transitionComplaint(dependencies, id, { actor, change: { ...change, remark }, isHandover: true });
  }
  if (successorUid) {
    for (const { id } of tasks.slice(0, MAX_NOTIFIED_TASK_COUNT)) await notifyNewAssignee(dependencies, id, actor.uid);
  }
  return tasks.length;
}

/** The official keeps their password and permissions, and gets no task or bin back. */
export function reactivateAccount(poolDependencies: Dependencies, action: StaffAction): Promise<void> {
  const { uid } = action;
  return changeOfficial(poolDependencies, uid, async (dependencies, official) => {
    if (official.active) return;
    await dependencies.database.updateTable('users').set({ active: true }).where('uid', '=', uid).execute();
    if (official.passwordHash === null) await queueInvitation(dependencies, uid);
    await recordStaffAction(dependencies, action, { action: 'reactivateOfficial', details: {} });
  });
}
