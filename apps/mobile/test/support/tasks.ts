import { assignComplaint, getStaffComplaint, updateComplaintStatus } from '@civic/contract';
import { screen } from '@testing-library/react-native';
import { createCitizen, createOfficer, reportIssue, signInUser } from './api';
import { changeSettings, fillField, pressButton, renderSignedInApp } from './renderApp';

export async function createAssignment() {
  const [citizen, officer, supervisor] = await Promise.all([
    createCitizen(),
    createOfficer(),
    signInUser('supervisor'),
  ]);
  async function assignToOfficer(complaint) {
    return assignComplaint(supervisor.connection, complaint.id, { officerUid: officer.user.uid });
  }
  const complaint = await assignToOfficer(await reportIssue(citizen));
  return {
    citizen,
    officer,
    supervisor,
    complaint,
    assignToOfficer,
    getServerCopy: (id = complaint.id) => getStaffComplaint(supervisor.connection, id),
    resolveAsSupervisor: () =>
      updateComplaintStatus(supervisor.connection, complaint.id, {
        id: crypto.randomUUID(),
        status: 'Resolved',
        resolutionCode: 'duplicate',
        remark: 'Covered already.',
      }),
  };
}

export async function renderTasks(officer, network = 'online') {
  const device = await renderSignedInApp(officer);
  await screen.findByRole('radio', { name: /^Open \d/ });
  await screen.findByText(/^(Garbage not collected|Bin \d.*)$/);
  await changeSettings(device, { network });
  return device;
}

export async function submitUpdate(actionName, remark) {
  await pressButton(actionName);
  await fillField('Remark', remark);
  await pressButton(actionName);
  await screen.findByText('My tasks');
}
