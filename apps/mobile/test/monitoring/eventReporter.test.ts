import { readdirSync } from 'node:fs';
import { routePatternSchema } from '../../src/monitoring/events';
import { createMonitoringHarness } from '../support/monitoring';

const HOUR_MS = 3_600_000;

function buildHermesError(message, column = 48213) {
  const error = new TypeError(message);
  error.stack = [
    `TypeError: ${message}`,
    `    at renderCard (address at /private/var/containers/Bundle/Application/7F3A-11C0/main.jsbundle:1:${column})`,
    '    at map (native)',
    '    at anonymous (address at index.android.bundle:1:907)',
  ].join('\n');
  return error;
}

function reportCrash(error) {
  const harness = createMonitoringHarness();
  const reporter = harness.createReporter();
  reporter.recordCrash('nonFatal', error);
  reporter.flushEvents();
  return harness.listEvents()[0];
}

function reportScreen(reporter, route) {
  reporter.recordScreen(route);
  reporter.flushEvents();
}

describe('a batch', () => {
  test('has exactly the documented fields', () => {
    const { createReporter, listBatches } = createMonitoringHarness();
    const reporter = createReporter();
    reporter.recordScreen('/report-issue');
    reporter.recordScreen('/report-issue');
    reporter.recordSubmit('complaint');
    reporter.recordCrash('fatal', buildHermesError('Cannot read "Lakshmi Rao"'));

    reporter.flushEvents();

    const route = '/report-issue';
    const crash = { kind: 'fatal', errorType: 'TypeError', frames: ['1:48213', '1:907'], appVersion: '1.0.0' };
    expect(listBatches()).toEqual([
      {
        appVersion: '1.0.0',
        platform: 'android',
        osVersion: '34',
        items: [
          { event: { type: 'screen', route }, count: 2 },
          { event: { type: 'submit', route, action: 'complaint' }, count: 1 },
          { event: { type: 'crash', route, ...crash }, count: 1 },
        ],
      },
    ]);
  });

  test('carries no token and no cookie', () => {
    const { createReporter, fetch } = createMonitoringHarness();

    reportScreen(createReporter(), '/');

    const [[, { headers, credentials }]] = fetch.mock.calls;
    expect({ headers, credentials }).toEqual({ headers: { 'Content-Type': 'application/json' }, credentials: 'omit' });
  });

  test('waits for an hour after the previous one, across restarts', () => {
    const harness = createMonitoringHarness();
    reportScreen(harness.createReporter(), '/');

    harness.nowMs += HOUR_MS - 1;
    reportScreen(harness.createReporter(), '/nearby');
    harness.nowMs += 1;
    reportScreen(harness.createReporter(), '/contacts');

    const routes = harness.listBatches().map(({ items }) => items.map(({ event }) => event.route));
    expect(routes).toEqual([['/'], ['/nearby', '/contacts']]);
  });

  test('is dropped if the service is unreachable', () => {
    const harness = createMonitoringHarness();
    harness.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    reportScreen(harness.createReporter(), '/');

    harness.nowMs += HOUR_MS;
    harness.createReporter().flushEvents();

    expect(harness.fetch).toHaveBeenCalledTimes(1);
  });
});

describe('a pause', () => {
  test('aborts the batch that is in flight', () => {
    const { createReporter, fetch } = createMonitoringHarness();
    const reporter = createReporter();
    reportScreen(reporter, '/');

    reporter.pauseSending();

    expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
  });

  test('keeps its events for the first batch after it', () => {
    const { createReporter, listBatches } = createMonitoringHarness();
    const reporter = createReporter();
    const resumeSending = reporter.pauseSending();
    reportScreen(reporter, '/sos-alert');

    resumeSending();
    reportScreen(reporter, '/');

    expect(listBatches()).toMatchObject([{ items: [{ event: { route: '/sos-alert' } }, { event: { route: '/' } }] }]);
  });
});

describe('routes', () => {
  test('are every route file except the health screens', () => {
    const filePatterns = readdirSync('src/app', { recursive: true })
      .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
      .map((path) => `/${path.replaceAll('\\', '/').replace(/\([\w,]+\)\/|(index)?\.tsx$/g, '')}`);

    expect(filePatterns.sort()).toEqual([...routePatternSchema.options, '/health-form', '/health-update'].sort());
  });

  test.each(['/health-form', '/complaint/0b0e2c5e-6f0e-4c57-9d53-1d1f6f7c9a10'])('report nothing on %s', (route) => {
    const { createReporter, fetch } = createMonitoringHarness();
    const reporter = createReporter();
    reporter.recordScreen(route);
    reporter.recordSubmit('account');
    reporter.recordCrash('fatal', buildHermesError('Failure'));

    reporter.flushEvents();

    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('a crash', () => {
  test('is sent by the next process, with the version that crashed', () => {
    const { createReporter, listEvents } = createMonitoringHarness();
    const reporter = createReporter('1.0.0');
    reportScreen(reporter, '/');
    reporter.recordCrash('fatal', buildHermesError('Failure'));

    createReporter('1.1.0').flushEvents();

    expect(listEvents().at(-1)).toMatchObject({ type: 'crash', kind: 'fatal', appVersion: '1.0.0' });
  });

  test('omits a line of the message that looks like a frame', () => {
    expect(reportCrash(buildHermesError('Invalid:\n  at door no:12:345')).frames).toEqual(['1:48213', '1:907']);
  });

  test('omits an error name that is not listed', () => {
    expect(reportCrash(Object.assign(new Error(), { name: 'Lakshmi' })).errorType).toBe('other');
  });

  test('omits a thrown string', () => {
    expect(reportCrash('9000000017')).toMatchObject({ errorType: 'other', frames: [] });
  });

  test('is ignored after 10 distinct ones', () => {
    const { createReporter, listEvents } = createMonitoringHarness();
    const reporter = createReporter();
    for (let column = 0; column < 50; column++) reporter.recordCrash('nonFatal', buildHermesError('Failure', column));

    reporter.flushEvents();

    expect(listEvents()).toHaveLength(10);
  });

  test('is sent although the disk is full', () => {
    const { createReporter, file, listEvents } = createMonitoringHarness();
    file.write = () => {
      throw new Error('Disk is full');
    };
    const reporter = createReporter();
    reporter.recordCrash('nonFatal', buildHermesError('Failure'));

    reporter.flushEvents();

    expect(listEvents()).toHaveLength(1);
  });
});
