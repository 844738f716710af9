import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import * as z from 'zod';

const matchedRouteSchema = z.object({ path: z.string() }).optional();

/** Logs the route's pattern. URLs, headers and bodies hold tokens, positions and search terms, and are never logged. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.once('close', () => {
      logger.info(
        {
          method: request.method,
          route: matchedRouteSchema.parse(request.route)?.path,
          status: response.headersSent ? response.statusCode : undefined,
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
