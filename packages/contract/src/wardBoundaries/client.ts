import * as z from 'zod';
import { type Connection, sendRequest } from '../http/connection';
import { IMPORT_TIMEOUT_MS } from '../imports/client';
import {
  type WardBoundaries,
  wardBoundariesSchema,
  type WardBoundaryPreview,
  wardBoundaryPreviewSchema,
  wardCountSchema,
} from './schemas';

const PATH = '/staff/ward-boundaries';

interface BoundaryUpload {
  file: Blob;
  wardProperty?: string;
}

function encodeUpload({ file, wardProperty }: BoundaryUpload): { body: FormData; timeoutMs: number } {
  const body = new FormData();
  if (wardProperty !== undefined) body.append('wardProperty', wardProperty);
  body.append('file', file);
  return { body, timeoutMs: IMPORT_TIMEOUT_MS };
}

export function getWardBoundaries(connection: Connection): Promise<WardBoundaries> {
  return sendRequest(connection, { method: 'GET', path: PATH }, wardBoundariesSchema);
}

export function previewWardBoundaries(connection: Connection, upload: BoundaryUpload): Promise<WardBoundaryPreview> {
  return sendRequest(
    connection,
    { method: 'POST', path: `${PATH}/preview`, ...encodeUpload(upload) },
    wardBoundaryPreviewSchema,
  );
}

export function replaceWardBoundaries(
  connection: Connection,
  upload: Required<BoundaryUpload>,
): Promise<{ wardCount: number }> {
  return sendRequest(connection, { method: 'PUT', path: PATH, ...encodeUpload(upload) }, wardCountSchema);
}

export function removeWardBoundaries(connection: Connection): Promise<void> {
  return sendRequest(connection, { method: 'DELETE', path: PATH }, z.void());
}
