import { type Connection, sendRequest } from '../http/connection';
import { type StaffComplaint, staffComplaintSchema } from '../staff/schemas';

/** Sends an undelivered complaint to the grievance system again. The result's `forwardState` is the outcome. */
export function resendComplaint(connection: Connection, id: string): Promise<StaffComplaint> {
  const path = `/staff/complaints/${encodeURIComponent(id)}/resend`;
  return sendRequest(connection, { method: 'POST', path }, staffComplaintSchema);
}
