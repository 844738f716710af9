import { HTTP_STATUS_BY_ERROR_CODE } from '@civic/contract';
import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';
import * as z from 'zod';
import { isDatabaseUnavailable } from '../database/errors';
import { createInputError, RateLimitError, RequestError } from './RequestError';

/** Express, its body parser and its file server mark the client's faults with a 4xx `status`. */
const middlewareErrorSchema = z.object({ status: z.number().min(400).max(499) });

export function rejectUnknownRoute(request: Request): never {
  throw new RequestError('notFound', `No such route for method=${request.method}`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message, fields } = prepareErrorResponse(logger, response, error);
    response.type('json').json({ error: { code, message, fields } });
  };
}

/** Sets the status and headers for `error` and logs a server fault. Returns what the body may disclose. */
export function prepareErrorResponse(logger: Logger, response: Response, error: unknown): RequestError {
  const requestError = convertToRequestError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[requestError.code];
  if (status >= 500) logger.error({ err: error }, 'Request failed');
  if (error instanceof RateLimitError) response.setHeader('Retry-After', error.retryAfterSeconds);
  response.status(status);
  return requestError;
}

function convertToRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  if (error instanceof URIError) return createInputError({ path: 'invalid' });

  const status = middlewareErrorSchema.safeParse(error).data?.status;
  if (status === 404) return new RequestError('notFound', 'File not found');
  if (status === 413) return new RequestError('payloadTooLarge', 'Request body too large', { body: 'tooLarge' });
  if (status === 412 || status === 416) return createInputError({ headers: 'invalid' });
  if (status !== undefined) return createInputError({ body: 'invalid' });

  if (isDatabaseUnavailable(error)) return new RequestError('serviceUnavailable', 'Database unavailable');
  return new RequestError('internalError', 'Internal server error');
}
