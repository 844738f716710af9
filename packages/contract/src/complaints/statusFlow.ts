import * as z from 'zod';
import { hasPermission, type User } from '../accounts/schemas';

export const complaintStatusSchema = z.enum(['Registered', 'Assigned', 'InProgress', 'Resolved', 'Reopened', 'Closed']);
export const resolutionCodeSchema = z.enum(['fixed', 'duplicate', 'notFound', 'outOfScope']);

export type ComplaintStatus = z.infer<typeof complaintStatusSchema>;
export type ResolutionCode = z.infer<typeof resolutionCodeSchema>;

/**
 * A user's relation to one complaint. `administrator` is the user who is deactivating its assignee, and `system` is
 * the server acting without a user.
 */
export type ActorRole = 'owner' | 'assignee' | 'supervisor' | 'administrator' | 'system';

export const OPEN_STATUSES: readonly ComplaintStatus[] = ['Registered', 'Assigned', 'InProgress', 'Reopened'];

/** TRANSITIONS[fromStatus][toStatus] lists the roles that may make the change. */
const TRANSITIONS: Record<ComplaintStatus, Partial<Record<ComplaintStatus, ActorRole[]>>> = {
  Registered: { Assigned: ['supervisor', 'system'] },
  Assigned: {
    Registered: ['administrator'],
    Assigned: ['supervisor', 'administrator'],
    InProgress: ['assignee', 'supervisor'],
  },
  InProgress: {
    Registered: ['administrator'],
    Assigned: ['supervisor', 'administrator'],
    Resolved: ['assignee', 'supervisor'],
  },
  Resolved: { Reopened: ['owner'], Closed: ['system'] },
  Reopened: { Assigned: ['supervisor', 'system'] },
  Closed: {},
};

export function isOpenStatus(status: ComplaintStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

export function getActorRoles(
  user: Pick<User, 'uid' | 'permissions'>,
  complaint: { uid: string; assignedTo: string | null },
): ActorRole[] {
  const roles: ActorRole[] = [];
  if (complaint.uid === user.uid) roles.push('owner');
  if (complaint.assignedTo === user.uid) roles.push('assignee');
  if (hasPermission(user, 'assignComplaints')) roles.push('supervisor');
  return roles;
}

/** Returns the error code that prevents the status change, or null if one of `actorRoles` may make it. */
export function getTransitionError(
  fromStatus: ComplaintStatus,
  toStatus: ComplaintStatus,
  actorRoles: readonly ActorRole[],
): 'invalidTransition' | 'forbidden' | null {
  const allowedRoles = TRANSITIONS[fromStatus][toStatus];
  if (!allowedRoles) return 'invalidTransition';
  return actorRoles.some((role) => allowedRoles.includes(role)) ? null : 'forbidden';
}
