import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { startHttpServer } from '../../src/http/httpServer';

/** Starts a stand-in for a city system that records each request and answers it with `respond`. */
export async function startLoopbackServer(respond) {
  const requests = [];
  const server = await startHttpServer(
    async (request, response) => {
      requests.push({ method: request.method, url: request.url, headers: request.headers, body: await text(request) });
      respond(response);
    },
    { port: 0, host: '127.0.0.1' },
  );
  onTestFinished(server.stop);
  return { baseUrl: `http://127.0.0.1:${server.port}`, requests };
}
