import { assignComplaint, listTasks, PAGE_SIZE, reopenComplaint, updateComplaintStatus } from '@civic/contract';
import { expect } from 'vitest';
import {
  buildResolution,
  createAssignedComplaint,
  createRegisteredComplaint,
  createResolvedComplaint,
  getItemIds,
} from '../support/complaints';
import { test } from '../support/testServer';
import { createSupervisor } from '../support/users';

test("lists an officer's own open complaints with the citizen's contact details", async ({ testServer }) => {
  const { officer, complaint } = await createAssignedComplaint(testServer);
  await createAssignedComplaint(testServer);

  const { items } = await listTasks(officer.connection, { state: 'open' });

  expect(items).toMatchObject([{ id: complaint.id, name: 'Lakshmi Rao', mobile: '9000000017', reopenReason: null }]);
});

test("does not list other officers' complaints to a supervisor", async ({ testServer }) => {
  const { supervisor } = await createAssignedComplaint(testServer);

  expect((await listTasks(supervisor.connection, { state: 'open' })).items).toEqual([]);
});

test('gives the reason for the latest reopen', async ({ testServer }) => {
  const { citizen, officer, complaint } = await createResolvedComplaint(testServer);
  await reopenComplaint(citizen.connection, complaint.id, { reason: 'Nobody came.' });
  await updateComplaintStatus(officer.connection, complaint.id, buildResolution());
  await reopenComplaint(citizen.connection, complaint.id, { reason: 'Only partly done.' });

  expect((await listTasks(officer.connection, { state: 'open' })).items).toMatchObject([
    { reopenReason: 'Only partly done.' },
  ]);
});

test('pages done tasks by latest resolution', async ({ testServer }) => {
  const { connection, uid } = await createSupervisor(testServer);
  const ids = [];
  while (ids.length <= PAGE_SIZE) ids.push((await createRegisteredComplaint(testServer)).complaint.id);
  for (const id of ids.toReversed()) {
    testServer.clock.advanceBy({ minutes: 1 });
    await assignComplaint(connection, id, { officerUid: uid });
    await updateComplaintStatus(connection, id, buildResolution());
  }

  const firstPage = await listTasks(connection, { state: 'done' });
  const secondPage = await listTasks(connection, { state: 'done', cursor: firstPage.nextCursor });

  expect([...getItemIds(firstPage), ...getItemIds(secondPage)]).toEqual(ids);
});

test("continues the done tasks after a cursor's complaint has been reopened", async ({ testServer }) => {
  const { supervisor, officer, complaint: olderComplaint } = await createResolvedComplaint(testServer);
  const { citizen, complaint } = await createRegisteredComplaint(testServer);
  await assignComplaint(supervisor.connection, complaint.id, { officerUid: officer.uid });
  await updateComplaintStatus(officer.connection, complaint.id, buildResolution());
  await reopenComplaint(citizen.connection, complaint.id, { reason: 'Nobody came.' });

  const page = await listTasks(officer.connection, { state: 'done', cursor: complaint.id });

  expect(getItemIds(page)).toEqual([olderComplaint.id]);
});

test('refuses a delayed resolution of a complaint that was reopened meanwhile', async ({ testServer }) => {
  const { citizen, officer, complaint } = await createResolvedComplaint(testServer);
  await reopenComplaint(citizen.connection, complaint.id, { reason: 'Nobody came.' });

  const request = updateComplaintStatus(officer.connection, complaint.id, buildResolution({ expectedReopenCount: 0 }));

  await expect(request).rejects.toMatchObject({ status: 409, code: 'invalidTransition' });
});
