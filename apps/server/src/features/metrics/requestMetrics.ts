import type { RequestListener } from 'node:http';
import { Histogram, type Registry } from 'prom-client';
import { getRoutePattern } from '../../http/requestLog';

/** Returns `listener` with a timer around each request. A URL is never a label: it holds IDs and search terms. */
export function measureRequests(listener: RequestListener, registry: Registry): RequestListener {
  const durations = new Histogram({
    name: 'civic_http_request_duration_seconds',
    help: 'Time from the start of a request to the end of its response.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  return (request, response) => {
    const stopTimer = durations.startTimer();
    response.once('close', () =>
      stopTimer({
        method: request.method,
        route: getRoutePattern(request) ?? 'other',
        status: response.headersSent ? response.statusCode : 'aborted',
      }),
    );
    listener(request, response);
  };
}
