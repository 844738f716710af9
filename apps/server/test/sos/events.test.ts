import { acknowledgeSosAlert, cancelSosAlert, signOut, updateSosPosition } from '@civic/contract';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import {
  createDeferred,
  createOperator,
  createSentAlert,
  openEventStream,
  pauseHeartbeats,
  POSITION,
  startSecondInstance,
} from '../support/sos';
import { test } from '../support/testServer';

async function connectOperator(server) {
  const operator = await createOperator(server);
  return { operator, stream: await openEventStream(operator.connection) };
}

function terminateListeningConnection({ database }) {
  return sql`
    select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query ^@ 'listen sos'
  `.execute(database);
}

test('publishes an alert before the command centre has answered', async ({ testServer }) => {
  const { stream } = await connectOperator(testServer);
  const commandCentreResponse = createDeferred();
  vi.spyOn(testServer.commandCentre, 'raiseAlert').mockReturnValue(commandCentreResponse.promise);

  const creation = createSentAlert(testServer);
  const changedId = await stream.readChangedId();
  commandCentreResponse.resolve({ alertId: 'SOS-1' });

  expect(changedId).toBe((await creation).alert.id);
});

test('delivers an alert raised on one instance to a console on another', async ({ testServer, databaseUrl }) => {
  const { stream } = await connectOperator(await startSecondInstance(testServer, databaseUrl));

  const { alert } = await createSentAlert(testServer);

  expect(await stream.readChangedId()).toBe(alert.id);
});

test.for([
  ['an acknowledgement', ({ operator, alert }) => acknowledgeSosAlert(operator.connection, alert.id)],
  ['a cancellation', ({ citizen, alert }) => cancelSosAlert(citizen.connection, alert.id)],
  ['a later fix', ({ citizen, alert }) => updateSosPosition(citizen.connection, alert.id, POSITION)],
])('publishes %s', async ([, changeAlert], { testServer }) => {
  const records = await createSentAlert(testServer);
  const stream = await openEventStream(records.operator.connection);

  await changeAlert(records);

  expect(await stream.readChangedId()).toBe(records.alert.id);
});

test('ends a stream whose session has ended', async ({ testServer }) => {
  const advanceToNextHeartbeat = pauseHeartbeats();
  const { operator, stream } = await connectOperator(testServer);

  await signOut(operator.connection);
  advanceToNextHeartbeat();

  expect(await stream.readChangedId()).toBeNull();
});

test('sends no event after the permission has been removed', async ({ testServer }) => {
  const { operator, stream } = await connectOperator(testServer);
  await testServer.database.updateTable('users').set({ permissions: [] }).where('uid', '=', operator.uid).execute();

  await createSentAlert(testServer);

  expect(await stream.readChangedId()).toBeNull();
});

test('ends a stream when the listening connection is lost', async ({ testServer }) => {
  const { stream } = await connectOperator(testServer);

  await terminateListeningConnection(testServer);

  expect(await stream.readChangedId()).toBeNull();
});

test('listens again for a console that reconnects', async ({ testServer }) => {
  const { operator, stream: lostStream } = await connectOperator(testServer);
  await terminateListeningConnection(testServer);
  await lostStream.readChangedId();

  const stream = await openEventStream(operator.connection);
  const { alert } = await createSentAlert(testServer);

  expect(await stream.readChangedId()).toBe(alert.id);
});

test('shuts down while a stream is open', async ({ testServer, databaseUrl }) => {
  const instance = await startSecondInstance(testServer, databaseUrl);
  const { stream } = await connectOperator(instance);

  await instance.stop();

  expect(await stream.readChangedId()).toBeNull();
});
