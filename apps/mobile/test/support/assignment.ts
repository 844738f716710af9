import { assignComplaint } from '@civic/contract';
import { signInUser } from './api';

export async function assignToOfficer(complaint, officer) {
  const supervisor = await signInUser('supervisor');
  return assignComplaint(supervisor.connection, complaint.id, { officerUid: officer.user.uid });
}
