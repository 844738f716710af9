import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { EventReporter } from '../../src/monitoring/EventReporter';

/** Returns a fake monitoring service. Each `createReporter` call is a new process on the same phone. */
export function createMonitoringHarness() {
  let fileText;
  const harness = {
    nowMs: Date.now(),
    fetch: jest.fn(async () => ({ status: 204 })),
    file: { textSync: () => fileText, write: (text) => (fileText = text) },
    listBatches: () => harness.fetch.mock.calls.map(([, { body }]) => JSON.parse(body)),
    listEvents: () => harness.listBatches().flatMap(({ items }) => items.map(({ event }) => event)),
    createReporter: (appVersion = '1.0.0') =>
      new EventReporter({
        url: 'https://monitoring.example.org/events',
        fetch: harness.fetch,
        clock: { now: () => new Date(harness.nowMs) },
        runtime: { appVersion, platform: 'android', osVersion: '34' },
        file: harness.file,
      }),
  };
  return harness;
}

export function enterBackground() {
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
}
