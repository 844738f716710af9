import { assignComplaint } from '@civic/contract';
import { createCitizen, createOfficer, reportIssue, signInUser } from './api';

export async function assignToOfficer(complaint, officer) {
  const supervisor = await signInUser('supervisor');
  return assignComplaint(supervisor.connection, complaint.id, { officerUid: officer.user.uid });
}

export async function createOfficerWithTask() {
  const officer = await createOfficer();
  await assignToOfficer(await reportIssue(await createCitizen()), officer);
  return officer;
}
