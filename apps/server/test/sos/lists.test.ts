import {
  acknowledgeSosAlert,
  cancelSosAlert,
  closeSosAlert,
  listActiveSosAlerts,
  listStaffSosAlerts,
  PAGE_SIZE,
  raiseSosAlert,
} from '@civic/contract';
import { expect } from 'vitest';
import { buildAlertRequest, createOperator, createSentAlert } from '../support/sos';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';

async function createAlerts(testServer, alertCount) {
  const citizen = await createCitizen(testServer);
  const ids = [];
  while (ids.length < alertCount) ids.push((await raiseSosAlert(citizen.connection, buildAlertRequest())).id);
  return { citizen, operator: await createOperator(testServer), ids };
}

function getIds({ items }) {
  return items.map(({ id }) => id);
}

test('lists active alerts by urgency: longest unacknowledged, acknowledged, cancelled', async ({ testServer }) => {
  const { citizen, operator, ids } = await createAlerts(testServer, 4);
  const [cancelledId, acknowledgedId, olderId, newerId] = ids;
  await cancelSosAlert(citizen.connection, cancelledId);
  await acknowledgeSosAlert(operator.connection, acknowledgedId);

  const page = await listActiveSosAlerts(operator.connection);

  expect(getIds(page)).toEqual([olderId, newerId, acknowledgedId, cancelledId]);
});

test('drops a closed alert from the active list', async ({ testServer }) => {
  const { operator, alert } = await createSentAlert(testServer);
  await acknowledgeSosAlert(operator.connection, alert.id);

  await closeSosAlert(operator.connection, alert.id, { outcome: 'helpProvided' });

  expect(getIds(await listActiveSosAlerts(operator.connection))).toEqual([]);
});

test('drops a cancelled alert from the active list after an hour, and keeps an open one', async ({ testServer }) => {
  const { citizen, operator, ids } = await createAlerts(testServer, 2);
  await cancelSosAlert(citizen.connection, ids[0]);

  testServer.clock.advanceBy({ hours: 1 });

  expect(getIds(await listActiveSosAlerts(operator.connection))).toEqual([ids[1]]);
});

test('pages the history newest first', async ({ testServer }) => {
  const { operator, ids } = await createAlerts(testServer, PAGE_SIZE + 1);

  const firstPage = await listStaffSosAlerts(operator.connection);
  const secondPage = await listStaffSosAlerts(operator.connection, { cursor: firstPage.nextCursor });

  expect([...getIds(firstPage), ...getIds(secondPage)]).toEqual(ids.toReversed());
});

test.for(['SOS-88122', 'sos 88122', '88122', '12E4A6F0', '+91 98480 22338', 'సుజాత', 'K.Sujatha', 'gajuwaka'])(
  'finds an alert by %s',
  async (search, { testServer }) => {
    const { operator } = await createSentAlert(testServer);
    const { connection } = await createCitizen(testServer, { name: 'K. Sujatha (సుజాత)', mobile: '9848022338' });
    const id = '12e4a6f0-7f0b-4c0e-9d55-3f6d1a2b3c4d';
    const position = { lat: 17.6899, lng: 83.2104, accuracyM: null, ageMs: 0 };
    await raiseSosAlert(connection, buildAlertRequest({ id, position }));

    expect(getIds(await listStaffSosAlerts(operator.connection, { search }))).toEqual([id]);
  },
);

test('treats search operators as text', async ({ testServer }) => {
  const { operator } = await createSentAlert(testServer);

  expect(getIds(await listStaffSosAlerts(operator.connection, { search: "%' | !x:*" }))).toEqual([]);
});
