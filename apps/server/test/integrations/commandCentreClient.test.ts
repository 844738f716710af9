import { expect, test } from 'vitest';
import { createCommandCentreClient } from '../../src/integrations/commandCentre';
import { startLoopbackServer } from '../support/loopbackServer';

const ALERT = { id: '5c1d2e3f-7f0b-4c0e-9d55-3f6d1a2b3c4d', type: 'dogBite', name: 'సుజాత పట్నాయక్' };
const SAMPLE_RESPONSE = '{"alertId":"SOS-88121","status":"Sent"}';

async function connectClient(respond) {
  const { baseUrl, requests } = await startLoopbackServer(respond);
  return { client: createCommandCentreClient({ baseUrl, apiKey: 'test-key' }), requests };
}

test('returns the alert ID', async () => {
  const { client } = await connectClient((response) => response.end(SAMPLE_RESPONSE));

  expect(await client.raiseAlert(ALERT, 10_000)).toEqual({ alertId: 'SOS-88121' });
});

test('posts the alert with the API key and the idempotency key', async () => {
  const { client, requests } = await connectClient((response) => response.end(SAMPLE_RESPONSE));

  await client.raiseAlert(ALERT, 10_000);

  const headers = { authorization: 'Bearer test-key', 'idempotency-key': ALERT.id };
  expect(requests).toMatchObject([{ method: 'POST', url: '/sos', headers, body: JSON.stringify(ALERT) }]);
});

test('puts an update under the encoded alert ID', async () => {
  const { client, requests } = await connectClient((response) => response.writeHead(204).end());
  const update = { revision: 1, status: 'Cancelled' };

  await client.updateAlert('SOS/88121', update, 10_000);

  expect(requests).toMatchObject([{ method: 'PUT', url: '/sos/SOS%2F88121', body: JSON.stringify(update) }]);
});

test('classifies a response without an alert ID as unavailable', async () => {
  const { client } = await connectClient((response) => response.end('{"status":"Sent"}'));

  await expect(client.raiseAlert(ALERT, 10_000)).rejects.toMatchObject({ reason: 'unavailable' });
});

test('times out', async () => {
  const { client } = await connectClient(() => undefined);

  await expect(client.raiseAlert(ALERT, 100)).rejects.toThrow('POST /sos timed out: timeoutMs=100');
});
