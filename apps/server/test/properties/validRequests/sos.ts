import { acknowledgeSosAlert, raiseSosAlert, sosOutcomeSchema } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { buildAlertRequest, POSITION } from '../../support/sos';

async function buildAlertLookup({ citizen }) {
  const { id } = await raiseSosAlert(citizen.connection, buildAlertRequest());
  return { params: { id } };
}

export default {
  'POST /sos-alerts': () => ({ json: buildAlertRequest({ ageMs: 0 }) }),
  'GET /sos-alerts/:id': buildAlertLookup,
  'POST /sos-alerts/:id/position': async (context) => ({ ...(await buildAlertLookup(context)), json: POSITION }),
  'POST /sos-alerts/:id/cancel': buildAlertLookup,
  'GET /staff/sos-alerts': () => ({ query: { search: 'Lakshmi', cursor: randomUUID() } }),
  'GET /staff/sos-alerts/:id': buildAlertLookup,
  'POST /staff/sos-alerts/:id/acknowledge': buildAlertLookup,
  'POST /staff/sos-alerts/:id/resend': buildAlertLookup,
  'POST /staff/sos-alerts/:id/close': async (context) => {
    const { params } = await buildAlertLookup(context);
    await acknowledgeSosAlert(context.official.connection, params.id);
    return { params, json: { outcome: sosOutcomeSchema.options[0], remark: 'Team sent.' } };
  },
  'GET /staff/systems/:system/deliveries': () => ({ params: { system: 'commandCentre' } }),
  'POST /staff/systems/:system/retry': ['commandCentre', 'grievance', 'mail', 'push'].map((system) => () => ({
    params: { system },
    json: { id: '1' },
  })),
};
