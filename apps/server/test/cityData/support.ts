import { ORIGIN } from '../support/cityInformation';
import { test as serverTest } from '../support/testServer';
import { createOfficial } from '../support/users';

export const BIN = { id: '18-032', wardNo: 18, officerUid: null, ...ORIGIN };
export const HOTSPOT = { kind: 'wifi', name: 'Sector 4 park', details: 'All day', ...ORIGIN };
export const CONTACT = { department: 'Revenue', designation: 'Help Desk', phone: '0891 256 1234', email: '' };

/** `editor` has only the permission `editCityData`. */
export const test = serverTest.extend('editor', ({ testServer }) =>
  createOfficial(testServer, { name: 'G. Murthy', permissions: ['editCityData'] }),
);

export async function listAuditDetails({ database }, editor) {
  const events = await database
    .selectFrom('auditEvents')
    .select('details')
    .where((eb) => eb.and({ action: 'saveCityRecord', actorUid: editor.uid }))
    .orderBy('sequenceNo')
    .execute();
  return events.map(({ details }) => details);
}
