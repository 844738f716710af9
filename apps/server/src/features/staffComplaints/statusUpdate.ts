import { getActorRoles, type StatusUpdateRequest, type User } from '@civic/contract';
import type { Dependencies } from '../../dependencies';
import { commitTransition } from '../complaints/commitTransition';
import { type ComplaintRecord, getComplaintRecord } from '../complaints/queries';
import type { StatusChange } from '../complaints/transitionComplaint';

/** Returns the updated complaint. The repeat of an accepted update succeeds after a reassignment too. */
export async function applyStatusUpdate(
  dependencies: Dependencies,
  actor: User,
  id: string,
  update: StatusUpdateRequest,
): Promise<ComplaintRecord> {
  const { expectedReopenCount } = update;
  await commitTransition(dependencies, id, { actor, change: convertToStatusChange(update), expectedReopenCount });
  const complaint = await getComplaintRecord(dependencies.database, id);
  return getActorRoles(actor, complaint).length > 0 ? complaint : redactForFormerAssignee(complaint, actor);
}

function convertToStatusChange(update: StatusUpdateRequest): StatusChange {
  const details = { requestId: update.id, remark: update.remark, photoId: update.photoId };
  if (update.status === 'InProgress') return { ...details, toStatus: 'InProgress' };
  return { ...details, toStatus: 'Resolved', resolutionCode: update.resolutionCode };
}

/** Removes the reporter, the current officer, and every timeline entry that `official` did not write. */
function redactForFormerAssignee(complaint: ComplaintRecord, official: User): ComplaintRecord {
  return {
    ...complaint,
    uid: '',
    name: '',
    mobile: null,
    assignedTo: null,
    assigneeName: null,
    events: complaint.events.filter(({ byUid }) => byUid === official.uid),
    escalations: [],
    corrections: [],
  };
}
