import { MockAgent } from 'undici';
import { expect, test } from 'vitest';
import { createExpoPushService } from '../../src/integrations/pushService';

const MESSAGE = {
  pushToken: 'ExponentPushToken[phone-1]',
  title: 'Resolved: Water leak',
  body: 'The officer says the problem was fixed.',
  data: { id: 'notification-1', audience: 'owner', complaintUuid: 'complaint-1', uid: 'user-1' },
};
const UNREGISTERED = {
  status: 'error',
  message: `"${MESSAGE.pushToken}" is not registered`,
  details: { error: 'DeviceNotRegistered' },
};

/** Runs Expo's SDK against one prepared response, with the network disabled. */
function createServiceWithResponse(endpointName, statusCode, data) {
  const httpAgent = new MockAgent({ enableCallHistory: true });
  httpAgent.disableNetConnect();
  httpAgent
    .get('https://exp.host')
    .intercept({ method: 'POST', path: `/--/api/v2/push/${endpointName}` })
    .reply(statusCode, data);
  return { httpAgent, pushService: createExpoPushService({ accessToken: 'secret', httpAgent }) };
}

test('sends a message with the access token, the channel and a key that collapses repeats', async () => {
  const { pushService, httpAgent } = createServiceWithResponse('send', 200, {
    data: [{ status: 'ok', id: 'ticket-1' }],
  });

  await pushService.sendMessages([MESSAGE]);

  const { headers, body } = httpAgent.getCallHistory().firstCall();
  expect(new Headers(headers).get('Authorization')).toBe('Bearer secret');
  expect(JSON.parse(body)).toMatchObject([
    {
      to: MESSAGE.pushToken,
      title: MESSAGE.title,
      data: MESSAGE.data,
      channelId: 'complaints',
      collapseId: 'notification-1',
      tag: 'notification-1',
    },
  ]);
});

test('reads failed tickets inside a 200 response', async () => {
  const { pushService } = createServiceWithResponse('send', 200, {
    data: [{ status: 'ok', id: 'ticket-1' }, UNREGISTERED],
  });

  expect(await pushService.sendMessages([MESSAGE, MESSAGE])).toEqual([
    { ticketId: 'ticket-1' },
    { errorCode: 'DeviceNotRegistered' },
  ]);
});

test("delivers the other messages of a call that has another project's token", async () => {
  const { pushService, httpAgent } = createServiceWithResponse('send', 400, {
    errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS' }],
  });
  const request = { method: 'POST', path: '/--/api/v2/push/send' };
  const expo = httpAgent.get('https://exp.host');
  expo.intercept({ ...request, body: /foreign/ }).reply(403, { errors: [{ code: 'UNAUTHORIZED' }] });
  expo.intercept({ ...request, body: /phone-1/ }).reply(200, { data: [{ status: 'ok', id: 'ticket-1' }] });

  const tickets = await pushService.sendMessages([{ ...MESSAGE, pushToken: 'ExponentPushToken[foreign]' }, MESSAGE]);

  expect(tickets).toEqual([{ errorCode: 'RequestFailed' }, { ticketId: 'ticket-1' }]);
});

test('returns the receipts that are ready', async () => {
  const { pushService } = createServiceWithResponse('getReceipts', 200, {
    data: { first: { status: 'ok' }, second: UNREGISTERED },
  });

  const receipts = await pushService.getReceipts(['first', 'second', 'third']);

  expect(Object.fromEntries(receipts)).toEqual({
    first: { errorCode: null },
    second: { errorCode: 'DeviceNotRegistered' },
  });
});

test('rejects without quoting a token', async () => {
  const { pushService } = createServiceWithResponse('send', 400, {
    errors: [{ code: 'VALIDATION_ERROR', message: UNREGISTERED.message }],
  });

  await expect(pushService.sendMessages([MESSAGE])).rejects.toEqual(
    new Error('Expo push request failed: statusCode=400, code=VALIDATION_ERROR', { cause: 'refused' }),
  );
});
