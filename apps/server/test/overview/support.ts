import { getOverview } from '@civic/contract';
import { addHours } from 'date-fns/addHours';
import { randomUUID } from 'node:crypto';
import { createCitizen, createSupervisor } from '../support/users';

/**
 * Inserts one complaint for each entry. `ageHours` counts back from the clock; `dueHours` and `resolutionHours` count
 * from `createdAt`. Other properties are columns.
 */
export async function insertComplaints(testServer, entries) {
  const { uid, name } = await createCitizen(testServer);
  const rows = entries.map(({ ageHours = 100, dueHours = 24, resolutionHours, ...columns }) => {
    const createdAt = new Date(columns.createdAt ?? addHours(testServer.clock.now(), -ageHours));
    const resolution = resolutionHours && {
      status: 'Resolved',
      resolutionCode: 'fixed',
      resolvedAt: addHours(createdAt, resolutionHours),
    };
    return {
      ...{ id: randomUUID(), uid, name, kind: 'issue', category: 'pothole', description: '', photoIds: [] },
      ...{ lat: 17.7431, lng: 83.3381, wardNo: 18, status: 'Registered', createdAt, updatedAt: createdAt },
      dueAt: dueHours && addHours(createdAt, dueHours),
      ...resolution,
      ...columns,
    };
  });
  await testServer.database.insertInto('complaints').values(rows).execute();
}

export async function fetchOverview(testServer, period = '7days') {
  return getOverview((await createSupervisor(testServer)).connection, { period });
}
