import type { Request, RequestHandler, Response } from 'express';
import { promisify } from 'node:util';
import { RequestError } from './RequestError';

/** The limit of a body that has no file. */
export const MAX_BODY_BYTES = 100_000;

interface BodyOptions {
  /** Middleware that sets `request.body`. */
  parser: RequestHandler;
  maxBytes: number;
}

/** Rejects as soon as the body is known to exceed `maxBytes`. Express's parsers and multer first read all of it. */
export function readBody(request: Request, response: Response, { parser, maxBytes }: BodyOptions): Promise<unknown> {
  return new Promise((resolve, reject) => {
    if (Number(request.get('Content-Length')) > maxBytes) throw createSizeError('body', maxBytes);

    let byteCount = 0;
    request.on('data', function countBytes(chunk: Buffer) {
      byteCount += chunk.length;
      if (byteCount <= maxBytes) return;
      request.off('data', countBytes);
      reject(createSizeError('body', maxBytes));
    });
    promisify(parser)(request, response).then(resolve, reject);
  });
}

export function createSizeError(fieldName: string, maxBytes: number): RequestError {
  return new RequestError('payloadTooLarge', `${fieldName} exceeds ${maxBytes} bytes`, { [fieldName]: 'tooLarge' });
}
