import {
  createComplaint,
  createTaxAccount,
  getAirQuality,
  getTaxSummary,
  raiseSosAlert,
  requestPasswordReset,
} from '@civic/contract';
import { expect, vi } from 'vitest';
import { airQualityJobs } from '../../src/features/airQuality/jobs';
import { createCommandCentreClient } from '../../src/integrations/commandCentre';
import { createGrievanceClient } from '../../src/integrations/grievanceSystem';
import { createPortalClient } from '../../src/integrations/portal';
import { createSensorFeedClient } from '../../src/integrations/sensorFeed';
import { createTaxClient } from '../../src/integrations/taxSystem';
import { ORIGIN } from '../support/cityInformation';
import { buildComplaintRequest, createRegisteredComplaint } from '../support/complaints';
import { startLoopbackServer } from '../support/loopbackServer';
import { formatMutation, listMutations } from '../support/mutations';
import { buildAlertRequest } from '../support/sos';
import { test } from '../support/testServer';
import { createCitizen, signInAs } from '../support/users';

vi.setConfig({ testTimeout: 120_000 });

const ASSESSMENT_KEY = { type: 'property', assessmentNo: '1234567890' };
const PORTAL_USER = {
  id: 'CP-1',
  username: 'sita',
  name: 'Sita Devi',
  email: 'sita@example.org',
  areaId: 'mvp-colony',
};
const READING = {
  sensorId: 'ENV-01',
  name: 'MVP Circle',
  ...ORIGIN,
  aqi: 86,
  pm25: 41,
  readAt: '2099-01-05T09:00:00+05:30',
};

/** `runFeature` stores what the system answers and reads it back. Only with `canBeUnavailable` may it get a 503. */
const SYSTEMS = [
  {
    name: 'grievanceSystem',
    createClient: createGrievanceClient,
    validBody: { complaintId: 'GR-2099-000001' },
    runFeature: (connection) => createComplaint(connection, buildComplaintRequest()),
  },
  {
    name: 'commandCentre',
    createClient: createCommandCentreClient,
    validBody: { alertId: 'SOS-1' },
    runFeature: (connection) => raiseSosAlert(connection, buildAlertRequest()),
  },
  {
    name: 'taxSystem',
    createClient: createTaxClient,
    validBody: {
      assessmentNo: ASSESSMENT_KEY.assessmentNo,
      ownerName: 'A. Citizen',
      outstanding: 4210,
      dueDate: '2099-03-31',
      lines: [{ year: '2098-99', demand: 4210, paid: 0 }],
    },
    canBeUnavailable: true,
    runFeature: (connection) => createTaxAccount(connection, ASSESSMENT_KEY).then(() => getTaxSummary(connection)),
  },
  {
    name: 'portal',
    createClient: createPortalClient,
    validBody: { valid: true, user: PORTAL_USER },
    canBeUnavailable: true,
    async runFeature(_connection, testServer) {
      await testServer.database.deleteFrom('users').where('portalUserId', 'is not', null).execute();
      await signInAs(testServer, PORTAL_USER.username);
    },
  },
  {
    name: 'sensorFeed',
    createClient: createSensorFeedClient,
    validBody: { readings: [READING] },
    async runFeature(connection, testServer) {
      await testServer.database.deleteFrom('sensorReadings').execute();
      for (const job of airQualityJobs) await job.run(testServer, {});
      await getAirQuality(connection, ORIGIN);
    },
  },
];

test.for(SYSTEMS)(
  'no edge case in a response of $name fails the feature that called it',
  async (system, { testServer }) => {
    const { name, createClient, validBody, canBeUnavailable, runFeature } = system;
    let body = validBody;
    const { baseUrl, requests } = await startLoopbackServer((response) => response.end(JSON.stringify(body)));
    Object.assign(testServer[name], createClient({ baseUrl, apiKey: 'test-key' }));
    const runAsNewCitizen = async () => runFeature((await createCitizen(testServer)).connection, testServer);
    await runAsNewCitizen();
    expect(requests).toHaveLength(1);

    const failures = [];
    for (const mutation of listMutations(validBody)) {
      body = mutation.mutant;
      await runAsNewCitizen().catch((error) => {
        if (!canBeUnavailable || error.status !== 503) failures.push(`${formatMutation(mutation)}: ${error.message}`);
      });
    }

    expect(failures).toEqual([]);
  },
);

test('sends a reset mail before the older retries of a slow grievance system', async ({ testServer }) => {
  testServer.outages.grievance = true;
  const { citizen } = await createRegisteredComplaint(testServer);
  testServer.clock.advanceBy({ minutes: 1 });
  await requestPasswordReset(testServer.guestConnection, { email: citizen.email });
  const sendMail = vi.spyOn(testServer.mailer, 'sendMail');
  const registerGrievance = vi.spyOn(testServer.grievanceSystem, 'registerGrievance');

  await testServer.runDueJobs();

  expect(sendMail).toHaveBeenCalledBefore(registerGrievance);
});
