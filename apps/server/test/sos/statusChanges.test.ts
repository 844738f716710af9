import { acknowledgeSosAlert, cancelSosAlert, closeSosAlert, getSosAlert, getStaffSosAlert } from '@civic/contract';
import { describe, expect } from 'vitest';
import { createOperator, createSentAlert } from '../support/sos';
import { test } from '../support/testServer';

const CLOSURE = { outcome: 'helpProvided', remark: 'The ambulance has arrived.' };

async function createClosedAlert(testServer) {
  const { citizen, operator, alert } = await createSentAlert(testServer);
  await acknowledgeSosAlert(operator.connection, alert.id);
  return { citizen, operator, alert: await closeSosAlert(operator.connection, alert.id, CLOSURE) };
}

describe('cancelling', () => {
  test('counts the 60 s from receipt, however late the alert arrived', async ({ testServer }) => {
    const { citizen, alert } = await createSentAlert(testServer, { ageMs: 240_000 });

    testServer.clock.advanceBy({ seconds: 12 });

    expect(await getSosAlert(citizen.connection, alert.id)).toMatchObject({ cancelRemainingMs: 48_000 });
  });

  test('succeeds at 59 s', async ({ testServer }) => {
    const { citizen, alert } = await createSentAlert(testServer);
    testServer.clock.advanceBy({ seconds: 59 });

    expect(await cancelSosAlert(citizen.connection, alert.id)).toMatchObject({ status: 'Cancelled' });
  });

  test('at 61 s leaves the alert Sent and reports a false alarm to the operator', async ({ testServer }) => {
    const { citizen, operator, alert } = await createSentAlert(testServer);
    testServer.clock.advanceBy({ seconds: 61 });

    const request = cancelSosAlert(citizen.connection, alert.id);

    await expect(request).rejects.toMatchObject({ status: 409, code: 'cancelTooLate' });
    expect(await getStaffSosAlert(operator.connection, alert.id)).toMatchObject({
      status: 'Sent',
      falseAlarmReportedAt: testServer.clock.now().toISOString(),
    });
  });

  test('is too late after an acknowledgement', async ({ testServer }) => {
    const { citizen, operator, alert } = await createSentAlert(testServer);
    await acknowledgeSosAlert(operator.connection, alert.id);

    await expect(cancelSosAlert(citizen.connection, alert.id)).rejects.toMatchObject({ code: 'cancelTooLate' });
  });

  test('returns the first result to a repeat after the 60 s', async ({ testServer }) => {
    const { citizen, alert } = await createSentAlert(testServer);
    const firstResult = await cancelSosAlert(citizen.connection, alert.id);
    testServer.clock.advanceBy({ minutes: 2 });

    expect(await cancelSosAlert(citizen.connection, alert.id)).toEqual(firstResult);
  });

  test('racing an acknowledgement lets exactly one succeed', async ({ testServer }) => {
    for (let raceCount = 0; raceCount < 20; raceCount++) {
      const { citizen, operator, alert } = await createSentAlert(testServer);

      const results = await Promise.allSettled([
        cancelSosAlert(citizen.connection, alert.id),
        acknowledgeSosAlert(operator.connection, alert.id),
      ]);

      const { status } = await getSosAlert(citizen.connection, alert.id);
      expect(results.map(({ value, reason }) => value?.status ?? reason.code)).toEqual(
        status === 'Cancelled' ? ['Cancelled', 'invalidTransition'] : ['cancelTooLate', 'Acknowledged'],
      );
    }
  });
});

describe('acknowledging', () => {
  test('shows the citizen Acknowledged, with no time left to cancel', async ({ testServer }) => {
    const { citizen, operator, alert } = await createSentAlert(testServer);

    await acknowledgeSosAlert(operator.connection, alert.id);

    expect(await getSosAlert(citizen.connection, alert.id)).toMatchObject({
      status: 'Acknowledged',
      cancelRemainingMs: 0,
    });
  });

  test('tells a second operator who was first', async ({ testServer }) => {
    const { operator, alert } = await createSentAlert(testServer);
    const { connection } = await createOperator(testServer, { name: 'B. Rao' });
    await acknowledgeSosAlert(operator.connection, alert.id);

    expect(await acknowledgeSosAlert(connection, alert.id)).toMatchObject({ acknowledgedByName: 'D. Prasad' });
  });

  test('is refused for a cancelled alert', async ({ testServer }) => {
    const { citizen, operator, alert } = await createSentAlert(testServer);
    await cancelSosAlert(citizen.connection, alert.id);

    const request = acknowledgeSosAlert(operator.connection, alert.id);

    await expect(request).rejects.toMatchObject({ status: 409, code: 'invalidTransition' });
  });
});

describe('closing', () => {
  test('records the outcome, the remark and the operator', async ({ testServer }) => {
    const { alert } = await createClosedAlert(testServer);

    expect(alert).toMatchObject({ ...CLOSURE, status: 'Closed', closedByName: 'D. Prasad' });
  });

  test('shows the citizen the outcome', async ({ testServer }) => {
    const { citizen, alert } = await createClosedAlert(testServer);

    expect(await getSosAlert(citizen.connection, alert.id)).toMatchObject({
      status: 'Closed',
      outcome: 'helpProvided',
    });
  });

  test('is refused before an acknowledgement', async ({ testServer }) => {
    const { operator, alert } = await createSentAlert(testServer);

    await expect(closeSosAlert(operator.connection, alert.id, CLOSURE)).rejects.toMatchObject({ status: 409 });
  });

  test('returns the first result to a repeat', async ({ testServer }) => {
    const { operator, alert } = await createClosedAlert(testServer);
    testServer.clock.advanceBy({ minutes: 1 });

    expect(await closeSosAlert(operator.connection, alert.id, CLOSURE)).toEqual(alert);
  });

  test('refuses a second, different outcome', async ({ testServer }) => {
    const { operator, alert } = await createClosedAlert(testServer);

    const request = closeSosAlert(operator.connection, alert.id, { outcome: 'falseAlarm' });

    await expect(request).rejects.toMatchObject({ code: 'invalidTransition' });
  });

  test('requires an outcome', async ({ testServer }) => {
    const { operator, alert } = await createSentAlert(testServer);

    const request = closeSosAlert(operator.connection, alert.id, {});

    await expect(request).rejects.toMatchObject({ status: 400, fields: { outcome: 'required' } });
  });
});
