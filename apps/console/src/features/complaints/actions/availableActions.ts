import { getActorRoles, getTransitionError, type StaffComplaintSummary, type User } from '@civic/contract';

export type ActionKind = 'assign' | 'reassign' | 'startWork' | 'resolve';

export interface ComplaintAction {
  kind: ActionKind | 'correct';
  complaint: StaffComplaintSummary;
}

export interface ActionTriggerProps {
  complaint: StaffComplaintSummary;
  onAction: (action: ComplaintAction) => void;
}

/** Returns the actions that the transition table allows `official`, in the order of the status flow. */
export function getAvailableActions(official: User, complaint: StaffComplaintSummary): ActionKind[] {
  const roles = getActorRoles(official, complaint);
  const canAssign = getTransitionError(complaint.status, 'Assigned', roles) === null;
  const canStartWork = getTransitionError(complaint.status, 'InProgress', roles) === null;
  // The server resolves an Assigned complaint by way of InProgress.
  const canResolve = getTransitionError(canStartWork ? 'InProgress' : complaint.status, 'Resolved', roles) === null;

  const actions: ActionKind[] = [];
  if (canAssign) actions.push(complaint.assignedTo === null ? 'assign' : 'reassign');
  if (canStartWork) actions.push('startWork');
  if (canResolve) actions.push('resolve');
  return actions;
}
