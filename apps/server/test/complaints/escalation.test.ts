import { correctComplaint, getComplaint, getQueueCounts } from '@civic/contract';
import { expect } from 'vitest';
import { escalateOverdueComplaints } from '../../src/features/complaints/escalation';
import { createAssignedComplaint, createRegisteredComplaint, createResolvedComplaint } from '../support/complaints';
import { getNotifications, getNotificationTypes, resolveAndReopen } from '../support/followThrough';
import { test } from '../support/testServer';
import { createOfficial, deactivateUser } from '../support/users';

async function getEscalationsAfter(testServer, { citizen, complaint }, duration) {
  testServer.clock.advanceBy(duration);
  await testServer.runScheduledJobs();
  return (await getComplaint(citizen.connection, complaint.id)).escalations;
}

function createWardSupervisor(testServer, wardNos) {
  return createOfficial(testServer, { permissions: ['assignComplaints'], wardNos });
}

test('adds a timeline entry when the due time passes', async ({ testServer }) => {
  const scenario = await createRegisteredComplaint(testServer);

  expect(await getEscalationsAfter(testServer, scenario, { hours: 24, seconds: 1 })).toEqual([
    { reason: 'overdue', at: '2099-01-06T04:00:01.000Z' },
  ]);
});

test('does not escalate before the due time has passed', async ({ testServer }) => {
  expect(await getEscalationsAfter(testServer, await createRegisteredComplaint(testServer), { hours: 24 })).toEqual([]);
});

test('does not escalate a resolved complaint', async ({ testServer }) => {
  expect(await getEscalationsAfter(testServer, await createResolvedComplaint(testServer), { days: 2 })).toEqual([]);
});

test('a request for new works is never overdue', async ({ testServer }) => {
  const scenario = await createAssignedComplaint(testServer, { kind: 'request', category: 'newRoad' });

  expect(await getEscalationsAfter(testServer, scenario, { years: 10 })).toEqual([]);
  expect(await getQueueCounts(scenario.supervisor.connection)).toMatchObject({ open: 1, overdue: 0 });
});

test("notifies only the supervisors of the complaint's ward", async ({ testServer }) => {
  const wardSupervisor = await createWardSupervisor(testServer, [17, 18]);
  const otherSupervisor = await createWardSupervisor(testServer, [67]);

  await getEscalationsAfter(testServer, await createRegisteredComplaint(testServer), { days: 2 });

  expect(await getNotifications(wardSupervisor)).toMatchObject([
    { title: 'Escalated: Garbage not collected', body: 'MVP Colony, Ward 18. It has passed its due time.' },
  ]);
  expect(await getNotifications(otherSupervisor)).toEqual([]);
});

test("notifies every supervisor if the ward's own has not accepted their invitation", async ({ testServer }) => {
  await createOfficial(testServer, { permissions: ['assignComplaints'], wardNos: [18], passwordHash: null });
  const otherSupervisor = await createWardSupervisor(testServer, [67]);

  await getEscalationsAfter(testServer, await createRegisteredComplaint(testServer), { days: 2 });

  expect(await getNotificationTypes(otherSupervisor)).toEqual(['escalated']);
});

test('notifies every supervisor if the ward has no active one', async ({ testServer }) => {
  await deactivateUser(testServer, await createWardSupervisor(testServer, [18]));
  const otherSupervisor = await createWardSupervisor(testServer, [67]);

  await getEscalationsAfter(testServer, await createRegisteredComplaint(testServer), { days: 2 });

  expect(await getNotificationTypes(otherSupervisor)).toEqual(['escalated']);
});

test('concurrent and repeated jobs escalate once', async ({ testServer }) => {
  const scenario = await createAssignedComplaint(testServer);
  testServer.clock.advanceBy({ days: 2 });

  await Promise.all([escalateOverdueComplaints(testServer), escalateOverdueComplaints(testServer)]);
  await getEscalationsAfter(testServer, scenario, { days: 2 });

  expect(await getNotificationTypes(scenario.supervisor)).toEqual(['escalated']);
});

test("notifies the right ward's supervisors after a correction of the ward", async ({ testServer }) => {
  const originalWardSupervisor = await createWardSupervisor(testServer, [18]);
  const correctedWardSupervisor = await createWardSupervisor(testServer, [17]);
  const scenario = await createRegisteredComplaint(testServer);
  await getEscalationsAfter(testServer, scenario, { days: 2 });

  await correctComplaint(originalWardSupervisor.connection, scenario.complaint.id, { wardNo: 17 });
  await getEscalationsAfter(testServer, scenario, { minutes: 1 });

  expect(await getNotificationTypes(correctedWardSupervisor)).toEqual(['escalated']);
});

test('withdraws the escalation of a complaint that is corrected to a request for new works', async ({ testServer }) => {
  const scenario = await createAssignedComplaint(testServer);
  await getEscalationsAfter(testServer, scenario, { days: 2 });

  await correctComplaint(scenario.supervisor.connection, scenario.complaint.id, { category: 'newRoad' });

  expect(await getEscalationsAfter(testServer, scenario, { minutes: 1 })).toEqual([]);
});

test('does not escalate a first reopen', async ({ testServer }) => {
  const { escalations } = await resolveAndReopen(await createAssignedComplaint(testServer));

  expect(escalations).toEqual([]);
});

test('escalates a second reopen, even after an overdue escalation', async ({ testServer }) => {
  const scenario = await createAssignedComplaint(testServer);
  await getEscalationsAfter(testServer, scenario, { days: 2 });
  testServer.clock.advanceBy({ hours: 1 });

  await resolveAndReopen(scenario);
  const { escalations } = await resolveAndReopen(scenario);

  expect(escalations).toMatchObject([{ reason: 'overdue' }, { reason: 'secondReopen' }]);
  expect(await getNotificationTypes(scenario.supervisor)).toEqual(['escalated', 'escalated']);
});
