import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { promisify } from 'node:util';
import { createInputError, RequestError } from './RequestError';

const TEXT_FIELD_LIMITS = { fields: 10, fieldSize: 4_000, fieldNestingDepth: 0 };
/** An allowance for boundaries, part headers and text fields. */
const MULTIPART_OVERHEAD_BYTES = 50_000;

interface UploadOptions {
  fieldName: string;
  maxBytes: number;
}

/** Returns the one file of a multipart request, and puts its text fields in `request.body`. Authenticate first. */
export async function readUpload(request: Request, response: Response, options: UploadOptions): Promise<Buffer> {
  const { fieldName, maxBytes } = options;
  // multer reports an oversized file only after the whole body has arrived.
  if (Number(request.get('Content-Length')) > maxBytes + MULTIPART_OVERHEAD_BYTES) throw createSizeError(options);

  const middleware = multer({ limits: { ...TEXT_FIELD_LIMITS, files: 1, fileSize: maxBytes } }).single(fieldName);
  await promisify(middleware)(request, response).catch((error: unknown) => {
    if (!(error instanceof MulterError)) throw createInputError({ body: 'invalid' });
    if (error.code === 'LIMIT_FILE_SIZE') throw createSizeError(options);
    throw createInputError({ [error.field ?? 'body']: 'invalid' });
  });
  if (!request.file) throw createInputError({ [fieldName]: 'required' });
  return request.file.buffer;
}

function createSizeError({ fieldName, maxBytes }: UploadOptions): RequestError {
  return new RequestError('payloadTooLarge', `${fieldName} exceeds ${maxBytes} bytes`, { [fieldName]: 'tooLarge' });
}
