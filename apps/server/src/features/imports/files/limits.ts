import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@civic/contract';
import { createFileError, type RequestError } from '../../../http/RequestError';

export const IMPORT_UPLOAD = { fieldName: 'file', maxBytes: MAX_IMPORT_BYTES };
/** The header, the delimiter and sample values are looked for in this many rows. */
export const LEADING_ROW_COUNT = 50;
/** Readers stop here. It leaves room for titles, the header and notes around MAX_IMPORT_ROW_COUNT rows of data. */
export const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 2 * LEADING_ROW_COUNT;
export const MAX_COLUMN_COUNT = 256;

export function createRowLimitError(): RequestError {
  return createFileError(
    `This file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en-IN')} rows. Split it and import each part.`,
  );
}

export function createColumnLimitError(): RequestError {
  return createFileError(`This file has more than ${MAX_COLUMN_COUNT} columns. Delete the ones that are not needed.`);
}
