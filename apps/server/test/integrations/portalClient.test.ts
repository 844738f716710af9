import { expect, test } from 'vitest';
import { CitySystemError } from '../../src/integrations/citySystem';
import { createPortalClient } from '../../src/integrations/portal';
import { startLoopbackServer } from '../support/loopbackServer';

const TIMEOUT_MS = 10_000;
const credentials = { identifier: 'p.varma', password: 'secret' };
const user = { id: 'CP-1', username: 'p.varma', name: 'Padmaja Varma', email: 'padmaja@example.org' };

async function startPortal(respond) {
  const { baseUrl, requests } = await startLoopbackServer(respond);
  return { portal: createPortalClient({ baseUrl, apiKey: 'test-key' }), requests };
}

function respondWithJson(body) {
  return (response) => response.end(JSON.stringify(body));
}

test('posts the credentials with the API key', async () => {
  const { portal, requests } = await startPortal(respondWithJson({ valid: false }));

  await portal.verifyCredentials(credentials, TIMEOUT_MS);

  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: '/credentials/verify',
      headers: { authorization: 'Bearer test-key' },
      body: JSON.stringify(credentials),
    },
  ]);
});

test('returns the profile in canonical form', async () => {
  const profile = { ...user, email: 'Padmaja@Example.org', mobile: '+91 98480 22338', areaId: 'mvp-colony' };
  const { portal } = await startPortal(respondWithJson({ valid: true, user: profile }));

  expect(await portal.verifyCredentials(credentials, TIMEOUT_MS)).toEqual({
    ...user,
    mobile: '9848022338',
    areaId: 'mvp-colony',
  });
});

test.for([{}, { mobile: null, areaId: null }, { mobile: '2746300', areaId: '' }])(
  'reads %j as no mobile number and no area',
  async (fields) => {
    const { portal } = await startPortal(respondWithJson({ valid: true, user: { ...user, ...fields } }));

    expect(await portal.verifyCredentials(credentials, TIMEOUT_MS)).toEqual({ ...user, mobile: null, areaId: null });
  },
);

test('returns undefined for invalid credentials', async () => {
  const { portal } = await startPortal(respondWithJson({ valid: false }));

  expect(await portal.verifyCredentials(credentials, TIMEOUT_MS)).toBeUndefined();
});

test.for([
  ['a rejected API key', (response) => response.writeHead(401).end()],
  ['a server error', (response) => response.writeHead(500).end()],
  ['a profile without an ID', respondWithJson({ valid: true, user: { ...user, id: '' } })],
])('reports %s as a failure of the portal', async ([, respond]) => {
  const { portal } = await startPortal(respond);

  await expect(portal.verifyCredentials(credentials, TIMEOUT_MS)).rejects.toThrow(CitySystemError);
});

test('times out if the portal does not answer', async () => {
  const { portal } = await startPortal(() => undefined);

  await expect(portal.verifyCredentials(credentials, 100)).rejects.toThrow('timed out: timeoutMs=100');
});

test.for([true, false])('reads taken=%s for a username', async (taken) => {
  const { portal, requests } = await startPortal(respondWithJson({ taken }));

  expect(await portal.isUsernameTaken('lakshmi', TIMEOUT_MS)).toBe(taken);
  expect(requests).toMatchObject([{ method: 'GET', url: '/usernames/lakshmi' }]);
});
