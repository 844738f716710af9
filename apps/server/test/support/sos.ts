import { raiseSosAlert, SOS_EVENTS_PATH, SOS_HEARTBEAT_INTERVAL_MS, systemClock } from '@civic/contract';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, vi } from 'vitest';
import { createDevDependencies } from '../../dev/devDependencies';
import { createApp } from '../../src/createApp';
import { createDatabase } from '../../src/database/connection';
import { startServer } from '../../src/startServer';
import { fetchRaw } from './http';
import { createCitizen, createOfficial } from './users';

/** In MVP Colony, ward 18. */
export const POSITION = { lat: 17.7431, lng: 83.3381, accuracyM: 8, ageMs: 0 };

export function buildAlertRequest(overrides = {}) {
  return { id: randomUUID(), type: 'dogBite', position: POSITION, ...overrides };
}

export function createOperator(testServer, overrides = {}) {
  return createOfficial(testServer, { name: 'D. Prasad', permissions: ['handleSos'], ...overrides });
}

export async function createSentAlert(testServer, overrides = {}) {
  const citizen = await createCitizen(testServer);
  const operator = await createOperator(testServer);
  return { citizen, operator, alert: await raiseSosAlert(citizen.connection, buildAlertRequest(overrides)) };
}

/** Resolves after the first heartbeat. `readChangedId` resolves with the next changed alert, or null at the end. */
export async function openEventStream(connection) {
  const { body } = await fetchRaw(connection, SOS_EVENTS_PATH);
  const reader = body.pipeThrough(new TextDecoderStream()).pipeThrough(new EventSourceParserStream()).getReader();
  expect((await reader.read()).value.event).toBe('heartbeat');

  async function readChangedId() {
    const { done, value } = await reader.read();
    if (done) return null;
    return value.event === 'alertChanged' ? JSON.parse(value.data).id : readChangedId();
  }
  return { readChangedId };
}

/** Stops the heartbeat timers of streams that open later. The returned function lets one interval pass on them. */
export function pauseHeartbeats() {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => vi.useRealTimers());
  return function advanceToNextHeartbeat() {
    vi.advanceTimersByTime(SOS_HEARTBEAT_INTERVAL_MS).useRealTimers();
  };
}

/** Starts another server on the test's database, with the system clock and running job workers. */
export async function startSecondInstance({ logger, photoDirectory }, databaseUrl) {
  const database = createDatabase(databaseUrl, logger);
  const dependencies = createDevDependencies({ database, databaseUrl, clock: systemClock, logger, photoDirectory });
  const app = createApp(dependencies);
  const server = await startServer({ app, dependencies, databaseUrl, port: 0, host: '127.0.0.1' });
  let shutdown;
  const instance = {
    ...dependencies,
    guestConnection: { baseUrl: `http://127.0.0.1:${server.port}`, fetch },
    stop: () => (shutdown ??= server.stop()),
  };
  onTestFinished(instance.stop);
  return instance;
}

/** Returns a promise with its `resolve` function. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}
