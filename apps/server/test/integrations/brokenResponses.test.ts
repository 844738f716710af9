import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { createCommandCentreClient } from '../../src/integrations/commandCentre';
import { createGrievanceClient } from '../../src/integrations/grievanceSystem';
import { createPortalClient } from '../../src/integrations/portal';
import { createSensorFeedClient } from '../../src/integrations/sensorFeed';
import { createTaxClient } from '../../src/integrations/taxSystem';
import { startLoopbackServer } from '../support/loopbackServer';

const TIMEOUT_MS = 15_000;
const OVERSIZED_BODY = Buffer.alloc(6_000_000, ' ');
const COMPRESSED_OVERSIZED_BODY = gzipSync(OVERSIZED_BODY);

describe.for([
  ['grievance system', (endpoint) => createGrievanceClient(endpoint).registerGrievance({}, TIMEOUT_MS)],
  ['command centre', (endpoint) => createCommandCentreClient(endpoint).raiseAlert({}, TIMEOUT_MS)],
  ['portal', (endpoint) => createPortalClient(endpoint).isUsernameTaken('lakshmi', TIMEOUT_MS)],
  [
    'tax system',
    (endpoint) => createTaxClient(endpoint).findAssessment({ type: 'property', assessmentNo: '1' }, TIMEOUT_MS),
  ],
  ['sensor feed', (endpoint) => createSensorFeedClient(endpoint).fetchReadings()],
])('%s', ([, callSystem]) => {
  // The oversized responses never end, so a client without a size limit reports a timeout.
  test.for([
    ['an oversized body', 'malformedResponse', (response) => response.write(OVERSIZED_BODY)],
    [
      'a body that is oversized after decompression',
      'malformedResponse',
      (response) => response.setHeader('Content-Encoding', 'gzip').write(COMPRESSED_OVERSIZED_BODY),
    ],
    ['a connection that closes mid-body', 'unreachable', (response) => response.write('{', () => response.destroy())],
  ])('reports %s as %s', async ([, failureCause, respond]) => {
    const { baseUrl } = await startLoopbackServer(respond);

    const call = callSystem({ baseUrl, apiKey: 'test-key' });

    await expect(call).rejects.toMatchObject({ reason: 'unavailable', failureCause });
  });
});
