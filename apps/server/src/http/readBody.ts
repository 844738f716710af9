import express, { type NextFunction, type Request, type RequestHandler, type Response } from 'express';
import { promisify } from 'node:util';
import { RequestError } from './RequestError';

/** The limit of a body that has no file. */
export const MAX_BODY_BYTES = 100_000;

interface BodyOptions {
  /** Middleware that sets `request.body`. */
  parser: RequestHandler;
  maxBytes: number;
}

const JSON_OPTIONS: BodyOptions = { parser: express.json({ limit: MAX_BODY_BYTES }), maxBytes: MAX_BODY_BYTES };

export async function readJsonBody(request: Request, response: Response, next: NextFunction): Promise<void> {
  if (request.is('json')) await readBody(request, response, JSON_OPTIONS);
  next();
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
