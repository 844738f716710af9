import { assignComplaints, getStaffComplaint, listOfficerWorkloads, MAX_BULK_ASSIGNMENT_COUNT } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  createAssignedComplaint,
  createRegisteredComplaint,
  createResolvedComplaint,
  getEventStatuses,
} from '../support/complaints';
import { test } from '../support/testServer';
import { createOfficial, createSupervisor } from '../support/users';

/** Returns the assignment of a new complaint to a new officer. */
async function createAssignment(testServer, officerOverrides = {}) {
  const { complaint } = await createRegisteredComplaint(testServer);
  const officer = await createOfficial(testServer, { name: 'K. Raju', ...officerOverrides });
  return { id: complaint.id, officerUid: officer.uid };
}

async function assignAsSupervisor(testServer, assignments) {
  return (await assignComplaints((await createSupervisor(testServer)).connection, assignments)).items;
}

test('gives each row its own result, and continues after a refusal', async ({ testServer }) => {
  const validAssignment = await createAssignment(testServer);
  const resolvedScenario = await createResolvedComplaint(testServer);

  const results = await assignAsSupervisor(testServer, [
    { ...validAssignment, id: randomUUID() },
    { ...validAssignment, id: resolvedScenario.complaint.id, expectedOfficerUid: resolvedScenario.officer.uid },
    await createAssignment(testServer, { active: false }),
    validAssignment,
  ]);

  expect(results).toMatchObject([
    { outcome: 'notFound' },
    { outcome: 'notOpen' },
    { outcome: 'unknownOfficer', assigneeName: null },
    { outcome: 'assigned', assigneeName: 'K. Raju', id: validAssignment.id },
  ]);
});

test('keeps the officer of a complaint that was assigned meanwhile', async ({ testServer }) => {
  const { complaint } = await createAssignedComplaint(testServer);
  const { uid } = await createOfficial(testServer, { name: 'K. Raju' });

  const results = await assignAsSupervisor(testServer, [{ id: complaint.id, officerUid: uid }]);

  expect(results).toMatchObject([{ outcome: 'officerChanged', assigneeName: 'S. Naidu' }]);
});

test('reassigns from the expected officer', async ({ testServer }) => {
  const { complaint, officer } = await createAssignedComplaint(testServer);
  const { uid } = await createOfficial(testServer, { name: 'K. Raju' });

  const results = await assignAsSupervisor(testServer, [
    { id: complaint.id, officerUid: uid, expectedOfficerUid: officer.uid },
  ]);

  expect(results).toMatchObject([{ outcome: 'assigned', assigneeName: 'K. Raju' }]);
});

test('accepts only one of two concurrent assignments', async ({ testServer }) => {
  const assignment = await createAssignment(testServer);
  const competingAssignment = { ...assignment, officerUid: (await createOfficial(testServer)).uid };

  const results = await Promise.all(
    [assignment, competingAssignment].map((row) => assignAsSupervisor(testServer, [row])),
  );

  expect(results.map(([{ outcome }]) => outcome).sort()).toEqual(['assigned', 'officerChanged']);
});

test('reports a repeat as assigned without another event', async ({ testServer }) => {
  const assignment = await createAssignment(testServer);
  const { connection } = await createSupervisor(testServer);
  await assignComplaints(connection, [assignment]);

  const { items } = await assignComplaints(connection, [assignment]);

  expect(items).toMatchObject([{ outcome: 'assigned' }]);
  expect(getEventStatuses(await getStaffComplaint(connection, assignment.id))).toEqual(['Registered', 'Assigned']);
});

test.for([0, MAX_BULK_ASSIGNMENT_COUNT + 1])('refuses %i rows', async (rowCount, { testServer }) => {
  const assignments = Array(rowCount).fill(await createAssignment(testServer));

  await expect(assignAsSupervisor(testServer, assignments)).rejects.toMatchObject({ status: 400 });
});

test('lists every official with the number of their open complaints', async ({ testServer }) => {
  const { supervisor } = await createAssignedComplaint(testServer);
  await createOfficial(testServer, { name: 'Z. Ahmed', active: false });

  const { items } = await listOfficerWorkloads(supervisor.connection);

  expect(items).toMatchObject([
    { name: 'A. Kumari', openComplaintCount: 0 },
    { name: 'S. Naidu', openComplaintCount: 1 },
    { name: 'Z. Ahmed', active: false },
  ]);
});
