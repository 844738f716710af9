import { assignComplaint, createComplaint, updateComplaintStatus } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { createCitizen, createOfficial, createSupervisor } from './users';

/** An issue in MVP Colony (ward 18) that is due in 24 hours. */
export function buildComplaintRequest(overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'issue',
    category: 'garbageNotCollected',
    description: 'The bin beside the park gate is full.',
    lat: 17.7431,
    lng: 83.3381,
    photoIds: [],
    ...overrides,
  };
}

export function buildResolution(overrides = {}) {
  return { id: randomUUID(), status: 'Resolved', resolutionCode: 'fixed', remark: 'Bin emptied.', ...overrides };
}

export function buildStartOfWork(overrides = {}) {
  return { id: randomUUID(), status: 'InProgress', remark: 'Vehicle is on the way.', ...overrides };
}

export async function createRegisteredComplaint(testServer, overrides = {}) {
  const citizen = await createCitizen(testServer);
  return { citizen, complaint: await createComplaint(citizen.connection, buildComplaintRequest(overrides)) };
}

export async function createAssignedComplaint(testServer, overrides = {}) {
  const { citizen, complaint } = await createRegisteredComplaint(testServer, overrides);
  const supervisor = await createSupervisor(testServer);
  const officer = await createOfficial(testServer);
  await assignComplaint(supervisor.connection, complaint.id, { officerUid: officer.uid });
  return { citizen, supervisor, officer, complaint };
}

export async function createResolvedComplaint(testServer) {
  const scenario = await createAssignedComplaint(testServer);
  await updateComplaintStatus(scenario.officer.connection, scenario.complaint.id, buildResolution());
  return scenario;
}

export function getEventStatuses(complaint) {
  return complaint.events.map((event) => event.toStatus);
}

export function getItemIds(page) {
  return page.items.map((item) => item.id);
}
