import { createTaxAccount } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { FAKE_ASSESSMENT_KEYS } from '../../../dev/fakes/fakeTaxSystem';
import { saveHealthUpdate } from '../../support/health';

async function buildAccountLookup({ citizen }) {
  const { id } = await createTaxAccount(citizen.connection, FAKE_ASSESSMENT_KEYS.sample);
  return { params: { id } };
}

export default {
  'POST /tax-accounts/lookup': () => ({ json: FAKE_ASSESSMENT_KEYS.sample }),
  'POST /tax-accounts': () => ({ json: FAKE_ASSESSMENT_KEYS.sample }),
  'POST /tax-accounts/:id/delete': buildAccountLookup,
  'POST /tax-accounts/:id/restore': buildAccountLookup,
  'POST /health-updates': () => ({
    json: { id: randomUUID(), age: 42, symptoms: ['fever'], otherSymptom: 'Headache', quarantineStart: '2099-01-02' },
  }),
  'GET /health-updates': () => ({ query: { cursor: randomUUID() } }),
  'GET /staff/health-updates': () => ({ query: { wardNo: 18, search: 'Lakshmi', cursor: 'true.1' } }),
  'GET /staff/health-updates/:uid': async ({ citizen }) => ({
    params: { uid: citizen.uid },
    query: { cursor: (await saveHealthUpdate(citizen)).id },
  }),
};
