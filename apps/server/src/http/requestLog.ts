import type { RequestHandler } from 'express';
import type { IncomingMessage } from 'node:http';
import type { Logger } from 'pino';
import * as z from 'zod';

const routedRequestSchema = z.object({ route: z.object({ path: z.string() }).optional() });

/** Returns the pattern of the Express route that matched `request`, such as "/complaints/:id". */
export function getRoutePattern(request: IncomingMessage): string | undefined {
  return routedRequestSchema.parse(request).route?.path;
}

/** Logs the route's pattern. URLs, headers and bodies hold tokens, positions and search terms, and are never logged. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.once('close', () => {
      logger.info(
        {
          method: request.method,
          route: getRoutePattern(request),
          status: response.headersSent ? response.statusCode : undefined,
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
