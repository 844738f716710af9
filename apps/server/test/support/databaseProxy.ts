import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { createTestDatabase, test as serverTest } from './testServer';

const DEFAULT_POSTGRES_PORT = 5432;

/** The test server reaches its database through `databaseProxy`. */
export const test = serverTest
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  .extend('databaseProxy', { scope: 'file' }, async ({}, { onCleanup }) => {
    const temporaryDatabase = await createTestDatabase();
    const proxy = await startDatabaseProxy(temporaryDatabase.url);
    onCleanup(() => proxy.stop().then(temporaryDatabase.drop));
    return proxy;
  })
  .extend('databaseUrl', { scope: 'file' }, ({ databaseProxy }) => databaseProxy.url);

/** Starts a loopback TCP proxy to `databaseUrl`, so that a test can break connections without affecting PostgreSQL. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set();
  const interceptors = new Set();
  let isDown = false;

  function relayReply(client, chunk) {
    const interceptor = [...interceptors].find(({ isMatch }) => isMatch(chunk.toString('latin1')));
    if (!interceptor) return client.write(chunk);
    interceptors.delete(interceptor);
    interceptor.onMatch(client);
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (isDown) return client.resetAndDestroy();
    const upstream = connect({ host: hostname, port: port || DEFAULT_POSTGRES_PORT, noDelay: true });
    clients.add(client);
    client.pipe(upstream).on('data', (chunk) => relayReply(client, chunk));
    // A `close` event follows each error.
    for (const socket of [client, upstream]) socket.on('error', () => undefined);
    upstream.on('close', () => client.end());
    client.on('close', () => {
      clients.delete(client);
      upstream.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Discards the next reply whose text satisfies `isMatch`. Resolves with the socket that waits for it. */
  function interceptReply(isMatch) {
    return new Promise((onMatch) => interceptors.add({ isMatch, onMatch }));
  }

  /** Resets every open connection, and every new one until `endOutage`. */
  function startOutage() {
    isDown = true;
    for (const client of clients) client.destroy();
  }

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    interceptReply,
    /** Closes a connection after PostgreSQL has run the statement whose reply satisfies `isMatch`. */
    dropReply: async (isMatch) => (await interceptReply(isMatch)).destroy(),
    startOutage,
    /** Also cancels the interceptions that have not matched. */
    endOutage() {
      isDown = false;
      interceptors.clear();
    },
    async stop() {
      startOutage();
      await once(server.close(), 'close');
    },
  };
}
