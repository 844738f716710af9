import { listNotifications, resendComplaint } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/testServer';
import { createSupervisor } from '../support/users';
import { createRefusedComplaint, REFUSAL } from './support';

test('returns the ID of a refused complaint that is now accepted', async ({ testServer }) => {
  const { complaint } = await createRefusedComplaint(testServer);
  const { connection } = await createSupervisor(testServer);

  const result = await resendComplaint(connection, complaint.id);

  expect(result).toMatchObject({
    complaintId: 'GR-2099-004512',
    forwardState: 'delivered',
    forwardRefusalStatus: null,
  });
});

test('notifies the owner of the ID', async ({ testServer }) => {
  const { citizen, complaint } = await createRefusedComplaint(testServer);

  await resendComplaint((await createSupervisor(testServer)).connection, complaint.id);

  expect((await listNotifications(citizen.connection)).items).toMatchObject([{ type: 'complaintIdIssued' }]);
});

test('reports a second refusal', async ({ testServer }) => {
  const { complaint, registerGrievance } = await createRefusedComplaint(testServer);
  registerGrievance.mockRejectedValueOnce(REFUSAL);

  const result = await resendComplaint((await createSupervisor(testServer)).connection, complaint.id);

  expect(result).toMatchObject({ forwardState: 'refused', forwardRefusalStatus: 422 });
});

test('forwards concurrent resends once', async ({ testServer }) => {
  const { complaint, registerGrievance } = await createRefusedComplaint(testServer);
  const { connection } = await createSupervisor(testServer);

  await Promise.all(Array.from({ length: 5 }, () => resendComplaint(connection, complaint.id)));

  expect(registerGrievance).toHaveBeenCalledOnce();
});

test('answers 404 for an unknown complaint', async ({ testServer }) => {
  const { connection } = await createSupervisor(testServer);

  await expect(resendComplaint(connection, randomUUID())).rejects.toMatchObject({ status: 404 });
});
