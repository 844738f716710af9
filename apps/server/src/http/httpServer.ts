import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { promisify } from 'node:util';
import * as z from 'zod';
import { StartupError } from '../StartupError';

const IDLE_CONNECTION_POLL_MS = 50;
/** Longer than a proxy's usual 60 s. A request fails if it is sent on a connection that the server is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export interface RunningServer {
  port: number;
  stop: () => Promise<void>;
}

/** Port 0 selects a free port. `stop` resolves when the running requests have finished. */
export async function startHttpServer(
  listener: RequestListener,
  address: { port: number; host?: string },
): Promise<RunningServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener).listen(address);
  await once(server, 'listening').catch((cause: unknown) => {
    throw new StartupError(
      `Cannot listen on port ${address.port}: ${String(cause)}\n` +
        'Set PORT to a free port. HOST, if set, must be an address of this machine.',
    );
  });
  return {
    port: z.object({ port: z.number() }).parse(server.address()).port,
    async stop() {
      // close() ends only the connections that are idle now, not keep-alive connections that become idle later.
      const timer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
      await promisify(server.close.bind(server))();
      clearInterval(timer);
    },
  };
}
