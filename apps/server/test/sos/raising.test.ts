import {
  cancelSosAlert,
  getSosAlert,
  getStaffSosAlert,
  listActiveSosAlerts,
  listStaffSosAlerts,
  raiseSosAlert,
  updateSosPosition,
} from '@civic/contract';
import { expect } from 'vitest';
import { raiseAlert, SOS_FLOOD_LIMIT } from '../../src/features/sos/citizenActions';
import { eraseSosUserData } from '../../src/features/sos/userData';
import { enforceRateLimit } from '../../src/http/rateLimit';
import { buildAlertRequest, createOperator, createSentAlert, POSITION } from '../support/sos';
import { test } from '../support/testServer';
import { createCitizen, deactivateUser } from '../support/users';

/** Returns an alert that is the last one which the flood limit admits. */
async function reachFloodLimit(testServer) {
  const { citizen, alert } = await createSentAlert(testServer);
  for (let requestCount = 1; requestCount < SOS_FLOOD_LIMIT.maxRequestCount; requestCount++) {
    await enforceRateLimit(testServer, SOS_FLOOD_LIMIT, citizen.uid);
  }
  return { citizen, alert };
}

test('creates a Sent alert with name, mobile, coordinates and the command centre’s ID', async ({ testServer }) => {
  const { alert } = await createSentAlert(testServer);

  expect(alert).toMatchObject({
    alertId: 'SOS-88121',
    type: 'dogBite',
    status: 'Sent',
    name: 'Lakshmi Rao',
    mobile: '9000000017',
    lat: POSITION.lat,
    lng: POSITION.lng,
    accuracyM: 8,
  });
});

test('accepts an alert without a position', async ({ testServer }) => {
  const { alert } = await createSentAlert(testServer, { position: null });

  expect(alert).toMatchObject({ status: 'Sent', lat: null, lng: null, locatedAt: null });
});

test('accepts a position outside the city, without an address', async ({ testServer }) => {
  const { operator, alert } = await createSentAlert(testServer, { position: { ...POSITION, lat: 28.6, lng: 77.2 } });

  expect(await getStaffSosAlert(operator.connection, alert.id)).toMatchObject({ lat: 28.6, address: null });
});

test('dates the position by its age', async ({ testServer }) => {
  const { alert } = await createSentAlert(testServer, { position: { ...POSITION, ageMs: 600_000 } });

  expect(new Date(alert.createdAt) - new Date(alert.locatedAt)).toBe(600_000);
});

test('accepts an age that a wrong phone clock has made absurd', async ({ testServer }) => {
  const { alert } = await createSentAlert(testServer, { ageMs: 1e300, position: { ...POSITION, ageMs: 1e300 } });

  expect(alert.status).toBe('Sent');
});

test('tells the operator how long the delivery took', async ({ testServer }) => {
  const { operator, alert } = await createSentAlert(testServer, { ageMs: 45_000 });

  const { raisedAt, createdAt } = await getStaffSosAlert(operator.connection, alert.id);

  expect(new Date(createdAt) - new Date(raisedAt)).toBe(45_000);
});

test('creates one alert from concurrent repeats', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);
  const operator = await createOperator(testServer);
  const body = buildAlertRequest();

  await Promise.all(Array.from({ length: 10 }, () => raiseSosAlert(connection, body)));

  expect((await listStaffSosAlerts(operator.connection)).items).toMatchObject([{ id: body.id }]);
});

test('refuses another citizen’s id', async ({ testServer }) => {
  const { alert } = await createSentAlert(testServer);
  const { connection } = await createCitizen(testServer);

  const request = raiseSosAlert(connection, buildAlertRequest({ id: alert.id }));

  await expect(request).rejects.toMatchObject({ status: 409, code: 'idConflict' });
});

test.for([
  ['reading', getSosAlert],
  ['cancelling', cancelSosAlert],
  ['moving', (connection, id) => updateSosPosition(connection, id, { ...POSITION, lat: 17.8 })],
])('keeps another citizen from %s an alert', async ([, sendRequest], { testServer }) => {
  const { citizen, alert } = await createSentAlert(testServer);
  const { connection } = await createCitizen(testServer);

  await expect(sendRequest(connection, alert.id)).rejects.toMatchObject({ status: 404 });
  expect(await getSosAlert(citizen.connection, alert.id)).toEqual(alert);
});

test.for([
  [{ id: 'SOS-1' }, 'id'],
  [{ type: 'flood' }, 'type'],
  [{ ageMs: -1 }, 'ageMs'],
  [{ position: { ...POSITION, lat: 91 } }, 'position.lat'],
  [{ position: { ...POSITION, accuracyM: -1 } }, 'position.accuracyM'],
])('rejects %j and names the field', async ([overrides, fieldName], { testServer }) => {
  await expect(createSentAlert(testServer, overrides)).rejects.toMatchObject({
    status: 400,
    fields: { [fieldName]: 'invalid' },
  });
});

test('gives the operator a position that arrives later', async ({ testServer }) => {
  const { citizen, operator, alert } = await createSentAlert(testServer, { position: null });

  await updateSosPosition(citizen.connection, alert.id, POSITION);

  expect(await getStaffSosAlert(operator.connection, alert.id)).toMatchObject({
    lat: POSITION.lat,
    address: 'MVP Colony, Ward 18',
  });
});

test('stores no position after a cancellation', async ({ testServer }) => {
  const { citizen, alert } = await createSentAlert(testServer, { position: null });
  await cancelSosAlert(citizen.connection, alert.id);

  expect(await updateSosPosition(citizen.connection, alert.id, POSITION)).toMatchObject({ lat: null });
});

test('refuses a new alert beyond the flood limit', async ({ testServer }) => {
  const { citizen } = await reachFloodLimit(testServer);

  await expect(raiseSosAlert(citizen.connection, buildAlertRequest())).rejects.toMatchObject({ status: 429 });
});

test('answers a repeat beyond the flood limit', async ({ testServer }) => {
  const { citizen, alert } = await reachFloodLimit(testServer);

  expect(await raiseSosAlert(citizen.connection, buildAlertRequest({ id: alert.id }))).toEqual(alert);
});

test('takes an alert to the operator while every shared database connection is busy', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  const operator = await createOperator(testServer);
  // The fake command centre reads its IDs through the shared pool.
  testServer.outages.commandCentre = true;
  const transactions = await Promise.all(
    Array.from({ length: 10 }, () => testServer.database.startTransaction().execute()),
  );

  try {
    const { id } = await raiseSosAlert(citizen.connection, buildAlertRequest());

    expect((await listActiveSosAlerts(operator.connection)).items).toMatchObject([{ id }]);
  } finally {
    await Promise.all(transactions.map((transaction) => transaction.rollback().execute()));
  }
});

test('strips name and mobile from a deleted account’s alerts only', async ({ testServer }) => {
  await createSentAlert(testServer);
  const { citizen, operator } = await createSentAlert(testServer);

  await eraseSosUserData(testServer.database, citizen.uid);

  expect((await listStaffSosAlerts(operator.connection)).items).toMatchObject([
    { name: '', mobile: null },
    { name: 'Lakshmi Rao', mobile: '9000000017' },
  ]);
});

test('stores nothing for an account that was deleted during the request', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);
  await deactivateUser(testServer, citizen);

  await expect(raiseAlert(testServer, citizen, buildAlertRequest())).rejects.toMatchObject({ code: 'invalidSession' });
});
