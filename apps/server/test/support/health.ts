import { createHealthUpdate } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { createCitizen } from './users';

export function saveHealthUpdate(citizen, overrides = {}) {
  const request = { id: randomUUID(), age: 42, symptoms: ['fever'], quarantineStart: '2099-01-02', ...overrides };
  return createHealthUpdate(citizen.connection, request);
}

/** Creates a citizen with one entry. Options other than `symptoms` are fields of the profile. */
export async function createQuarantinedCitizen(testServer, { symptoms = ['fever'], ...profile } = {}) {
  const citizen = await createCitizen(testServer, profile);
  return { ...citizen, entry: await saveHealthUpdate(citizen, { symptoms }) };
}
