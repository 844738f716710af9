import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createApp } from '../../src/createApp';
import { fetchRaw } from '../support/http';
import { listRoutes } from '../support/routes';
import { test } from '../support/testServer';
import { createCitizen, createOfficial } from '../support/users';
import { EVERYONE } from './callers';

const accessTables = import.meta.glob('./accessTables/*.ts', { eager: true, import: 'default' });
const ALLOWED_CALLERS_BY_ROUTE = Object.assign({}, ...Object.values(accessTables));

async function createConnection(testServer, caller) {
  if (caller === 'guest') return testServer.guestConnection;
  if (caller === 'citizen') return (await createCitizen(testServer)).connection;
  return (await createOfficial(testServer, { permissions: caller === 'official' ? [] : [caller] })).connection;
}

test('the access table lists every route', ({ testServer }) => {
  expect(Object.keys(ALLOWED_CALLERS_BY_ROUTE).sort()).toEqual(listRoutes(createApp(testServer).router).sort());
});

test.for(Object.entries(ALLOWED_CALLERS_BY_ROUTE))(
  '%s admits only %j',
  async ([route, expectedCallers], { testServer }) => {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:\w+/g, randomUUID()).replace(/\{.*\}/, '');

    const admittedCallers = [];
    for (const caller of EVERYONE) {
      const response = await fetchRaw(await createConnection(testServer, caller), path, { method });
      await response.body?.cancel();
      if (response.status !== (caller === 'guest' ? 401 : 403)) admittedCallers.push(caller);
    }

    expect(admittedCallers).toEqual(expectedCallers);
  },
);
