import { assignComplaint, reopenComplaint, updateComplaintStatus } from '@civic/contract';
import { expect } from 'vitest';
import {
  buildResolution,
  buildStartOfWork,
  createAssignedComplaint,
  createRegisteredComplaint,
  createResolvedComplaint,
  getEventStatuses,
} from '../support/complaints';
import { uploadTestPhoto } from '../support/photos';
import { test } from '../support/testServer';
import { createOfficial, createSupervisor } from '../support/users';

test('starts work with a remark', async ({ testServer }) => {
  const { officer, complaint } = await createAssignedComplaint(testServer);

  const { events } = await updateComplaintStatus(officer.connection, complaint.id, buildStartOfWork());

  expect(events.at(-1)).toMatchObject({ toStatus: 'InProgress', remark: 'Vehicle is on the way.', byUid: officer.uid });
});

test('writes the InProgress event when resolving from Assigned', async ({ testServer }) => {
  const { officer, complaint } = await createAssignedComplaint(testServer);

  const result = await updateComplaintStatus(officer.connection, complaint.id, buildResolution());

  expect(getEventStatuses(result)).toEqual(['Registered', 'Assigned', 'InProgress', 'Resolved']);
});

test("attaches the officer's photo to the event", async ({ testServer }) => {
  const { officer, complaint } = await createAssignedComplaint(testServer);
  const photo = await uploadTestPhoto(officer);

  const { events } = await updateComplaintStatus(
    officer.connection,
    complaint.id,
    buildResolution({ photoId: photo.id }),
  );

  expect(events.at(-1).photoUrl).toBe(photo.url);
});

test("lets a supervisor resolve an officer's complaint", async ({ testServer }) => {
  const { supervisor, complaint } = await createAssignedComplaint(testServer);

  const { events } = await updateComplaintStatus(supervisor.connection, complaint.id, buildResolution());

  expect(events.at(-1)).toMatchObject({ toStatus: 'Resolved', byUid: supervisor.uid });
});

test.for([
  [{ resolutionCode: undefined }, { resolutionCode: 'required' }],
  [{ remark: ' ' }, { remark: 'required' }],
  [{ status: 'Closed' }, { status: 'invalid' }],
])('rejects a resolution with %j as %j', async ([overrides, fields], { testServer }) => {
  const { officer, complaint } = await createAssignedComplaint(testServer);

  const request = updateComplaintStatus(officer.connection, complaint.id, buildResolution(overrides));

  await expect(request).rejects.toMatchObject({ status: 400, fields });
});

test('refuses to resolve an unassigned complaint', async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer);
  const { connection } = await createSupervisor(testServer);

  const request = updateComplaintStatus(connection, complaint.id, buildResolution());

  await expect(request).rejects.toMatchObject({ status: 409, code: 'invalidTransition' });
});

test('refuses to start work on a resolved complaint', async ({ testServer }) => {
  const { officer, complaint } = await createResolvedComplaint(testServer);

  const request = updateComplaintStatus(officer.connection, complaint.id, buildStartOfWork());

  await expect(request).rejects.toMatchObject({ status: 409, code: 'invalidTransition' });
});

test('answers 404 to an officer who is not the assignee', async ({ testServer }) => {
  const { complaint } = await createAssignedComplaint(testServer);
  const { connection } = await createOfficial(testServer);

  await expect(updateComplaintStatus(connection, complaint.id, buildResolution())).rejects.toMatchObject({
    status: 404,
  });
});

test('applies concurrent repeats once', async ({ testServer }) => {
  const { officer, complaint } = await createAssignedComplaint(testServer);
  const body = buildStartOfWork();

  const results = await Promise.all([1, 2, 3].map(() => updateComplaintStatus(officer.connection, complaint.id, body)));

  expect(results.map(getEventStatuses)).toEqual(Array(3).fill(['Registered', 'Assigned', 'InProgress']));
});

test('ignores a repeated resolution that arrives after a reopen', async ({ testServer }) => {
  const { citizen, officer, complaint } = await createAssignedComplaint(testServer);
  const body = buildResolution();
  await updateComplaintStatus(officer.connection, complaint.id, body);
  await reopenComplaint(citizen.connection, complaint.id, { reason: 'The bin is still full.' });

  const { status } = await updateComplaintStatus(officer.connection, complaint.id, body);

  expect(status).toBe('Assigned');
});

test("rejects another official's update id", async ({ testServer }) => {
  const { officer, complaint } = await createAssignedComplaint(testServer);
  const body = buildStartOfWork();
  await updateComplaintStatus(officer.connection, complaint.id, body);

  const request = updateComplaintStatus((await createOfficial(testServer)).connection, complaint.id, body);

  await expect(request).rejects.toMatchObject({ status: 409, code: 'idConflict' });
});

test('rejects an update id that was used on another complaint', async ({ testServer }) => {
  const { officer, complaint } = await createAssignedComplaint(testServer);
  const { complaint: otherComplaint } = await createRegisteredComplaint(testServer);
  const body = buildStartOfWork();
  await updateComplaintStatus(officer.connection, complaint.id, body);

  const request = updateComplaintStatus(officer.connection, otherComplaint.id, body);

  await expect(request).rejects.toMatchObject({ status: 409, code: 'idConflict' });
});

test('answers a repeat after a reassignment without personal data or later events', async ({ testServer }) => {
  const { supervisor, officer, complaint } = await createAssignedComplaint(testServer);
  const body = buildStartOfWork();
  await updateComplaintStatus(officer.connection, complaint.id, body);
  await assignComplaint(supervisor.connection, complaint.id, { officerUid: supervisor.uid });

  const result = await updateComplaintStatus(officer.connection, complaint.id, body);

  expect(result).toMatchObject({ uid: '', name: '', mobile: null, events: [{ toStatus: 'InProgress' }] });
});
