import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { createSizeError, readBody } from './readBody';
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
  const parser = multer({ limits: { ...TEXT_FIELD_LIMITS, files: 1, fileSize: maxBytes } }).single(fieldName);
  try {
    await readBody(request, response, { parser, maxBytes: maxBytes + MULTIPART_OVERHEAD_BYTES });
  } catch (error) {
    if (isSizeError(error)) throw createSizeError(fieldName, maxBytes);
    const invalidFieldName = error instanceof MulterError ? error.field : undefined;
    throw createInputError({ [invalidFieldName ?? 'body']: 'invalid' });
  }
  if (!request.file) throw createInputError({ [fieldName]: 'required' });
  return request.file.buffer;
}

function isSizeError(error: unknown): boolean {
  if (error instanceof MulterError) return error.code === 'LIMIT_FILE_SIZE';
  return error instanceof RequestError && error.code === 'payloadTooLarge';
}
