import { assignComplaint, getStaffComplaint, listOfficers } from '@civic/contract';
import { expect } from 'vitest';
import {
  createAssignedComplaint,
  createRegisteredComplaint,
  createResolvedComplaint,
  getEventStatuses,
} from '../support/complaints';
import { test } from '../support/testServer';
import { createOfficial, createSupervisor } from '../support/users';

test('assigns a complaint and records who did it', async ({ testServer }) => {
  const { officer, complaint } = await createAssignedComplaint(testServer);

  const { assignedTo, events } = await getStaffComplaint(officer.connection, complaint.id);

  expect(assignedTo).toBe(officer.uid);
  expect(events.at(-1)).toMatchObject({ toStatus: 'Assigned', byName: 'A. Kumari', assigneeName: 'S. Naidu' });
});

test('writes no event for a repeated assignment', async ({ testServer }) => {
  const { supervisor, officer, complaint } = await createAssignedComplaint(testServer);

  const result = await assignComplaint(supervisor.connection, complaint.id, { officerUid: officer.uid });

  expect(getEventStatuses(result)).toEqual(['Registered', 'Assigned']);
});

test("ends the previous officer's access on reassignment", async ({ testServer }) => {
  const { supervisor, officer, complaint } = await createAssignedComplaint(testServer);

  await assignComplaint(supervisor.connection, complaint.id, { officerUid: (await createOfficial(testServer)).uid });

  await expect(getStaffComplaint(officer.connection, complaint.id)).rejects.toMatchObject({ status: 404 });
});

test('refuses an assignment by an official without assignComplaints', async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer);
  const official = await createOfficial(testServer, {
    permissions: ['handleSos', 'readHealth', 'editCityData', 'manageStaff'],
  });

  const request = assignComplaint(official.connection, complaint.id, { officerUid: official.uid });

  await expect(request).rejects.toMatchObject({ status: 403 });
});

test.for([{ role: 'citizen' }, { active: false }])('refuses an assignee with %j', async (overrides, { testServer }) => {
  const { supervisor, complaint } = await createAssignedComplaint(testServer);
  const { uid } = await createOfficial(testServer, overrides);

  const request = assignComplaint(supervisor.connection, complaint.id, { officerUid: uid });

  await expect(request).rejects.toMatchObject({ status: 400, fields: { officerUid: 'unknownOfficer' } });
});

test('refuses to assign a resolved complaint', async ({ testServer }) => {
  const { supervisor, officer, complaint } = await createResolvedComplaint(testServer);

  const request = assignComplaint(supervisor.connection, complaint.id, { officerUid: officer.uid });

  await expect(request).rejects.toMatchObject({ status: 409, code: 'invalidTransition' });
});

test("suggests active officers by the complaint's department and then its ward", async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer, { category: 'pothole' });
  await createOfficial(testServer, { name: 'Ward', department: 'Public Health', wardNos: [18] });
  await createOfficial(testServer, { name: 'Department', department: 'Engineering', wardNos: [7] });
  await createOfficial(testServer, { name: 'Ward and department', department: 'Engineering', wardNos: [17, 18] });
  await createOfficial(testServer, { name: 'Deactivated', department: 'Engineering', wardNos: [18], active: false });

  const { items } = await listOfficers((await createSupervisor(testServer)).connection, complaint.id);

  expect(items.map(({ name }) => name)).toEqual(['Ward and department', 'Department', 'Ward', 'A. Kumari']);
});

test('suggests an officer who can sign in before an invited one with less work', async ({ testServer }) => {
  const { supervisor, complaint } = await createAssignedComplaint(testServer);
  await createOfficial(testServer, { name: 'Z. Ahmed', wardNos: [18], passwordHash: null });

  const { items } = await listOfficers(supervisor.connection, complaint.id);

  expect(items.slice(0, 2)).toMatchObject([
    { name: 'S. Naidu', isInvited: false },
    { name: 'Z. Ahmed', isInvited: true },
  ]);
});

test('suggests the officer with fewer open complaints first', async ({ testServer }) => {
  const { supervisor, complaint } = await createAssignedComplaint(testServer);
  await createOfficial(testServer, { name: 'Z. Ahmed' });

  const { items } = await listOfficers(supervisor.connection, complaint.id);

  expect(items.slice(0, 2)).toMatchObject([
    { name: 'Z. Ahmed', openComplaintCount: 0 },
    { name: 'S. Naidu', openComplaintCount: 1 },
  ]);
});
