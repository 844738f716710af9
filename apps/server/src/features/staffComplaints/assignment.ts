import type { Assignment, AssignmentResult, AssignRequest, User } from '@civic/contract';
import type { Dependencies } from '../../dependencies';
import { RequestError } from '../../http/RequestError';
import { ASSIGNEE_NAME, lockComplaintRow } from '../complaints/queries';
import { transitionComplaint } from '../complaints/transitionComplaint';

type Outcome = AssignmentResult['outcome'];

class OfficerChangedError extends RequestError {
  constructor(expectedOfficerUid: string | null, assignedTo: string | null) {
    super('invalidTransition', `Officer changed: expectedOfficerUid=${expectedOfficerUid}, assignedTo=${assignedTo}`);
  }
}

export async function assignOfficer(
  dependencies: Dependencies,
  actor: User,
  { id, officerUid, expectedOfficerUid }: AssignRequest & { id: string },
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const { assignedTo } = await lockComplaintRow(transaction, id);
    const isRepeat = assignedTo === officerUid;
    if (expectedOfficerUid !== undefined && expectedOfficerUid !== assignedTo && !isRepeat) {
      throw new OfficerChangedError(expectedOfficerUid, assignedTo);
    }
    const change = { toStatus: 'Assigned', assignedTo: officerUid } as const;
    await transitionComplaint({ ...dependencies, database: transaction }, id, { actor, change });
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
