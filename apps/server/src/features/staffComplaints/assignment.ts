import type { Assignment, AssignmentResult, AssignRequest, User } from '@civic/contract';
import type { Dependencies } from '../../dependencies';
import { RequestError } from '../../http/RequestError';
import { commitTransition } from '../complaints/commitTransition';
import { ASSIGNEE_NAME } from '../complaints/queries';
import { OfficerChangedError } from '../complaints/transitionComplaint';

type Outcome = AssignmentResult['outcome'];

export function assignOfficer(
  dependencies: Dependencies,
  actor: User,
  { id, officerUid, expectedOfficerUid }: AssignRequest & { id: string },
): Promise<void> {
  return commitTransition(dependencies, id, {
    actor,
    change: { toStatus: 'Assigned', assignedTo: officerUid },
    expectedOfficerUid,
  });
}

/** Each assignment has its own transaction, so a refusal affects no other and only one row is locked at a time. */
export async function assignOfficers(
  dependencies: Dependencies,
  actor: User,
  assignments: Assignment[],
): Promise<AssignmentResult[]> {
  const outcomes: { id: string; outcome: Outcome }[] = [];
  for (const assignment of assignments) {
    outcomes.push({ id: assignment.id, outcome: await attemptAssignment(dependencies, actor, assignment) });
  }

  const ids = assignments.map(({ id }) => id);
  const rows = await dependencies.database
    .selectFrom('complaints')
    .select(['id', ASSIGNEE_NAME])
    .where('id', 'in', ids)
    .execute();
  const assigneeNames = new Map(rows.map(({ id, assigneeName }) => [id, assigneeName]));
  return outcomes.map(({ id, outcome }) => ({ id, outcome, assigneeName: assigneeNames.get(id) ?? null }));
}

async function attemptAssignment(dependencies: Dependencies, actor: User, assignment: Assignment): Promise<Outcome> {
  try {
    await assignOfficer(dependencies, actor, assignment);
    return 'assigned';
  } catch (error) {
    if (error instanceof OfficerChangedError) return 'officerChanged';
    if (!(error instanceof RequestError)) throw error;
    if (error.code === 'invalidTransition') return 'notOpen';
    if (error.code === 'notFound') return 'notFound';
    if (error.fields?.officerUid) return 'unknownOfficer';
    throw error;
  }
}
