import type { ImportResult } from '@civic/contract';
import { createFileError } from '../../../http/RequestError';
import { type HeaderScorer, readCsv } from './csv';
import { readPointFeatures } from './geoJson';
import type { Sheet } from './sheet';
import { readXlsx } from './xlsx';

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files, and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const JSON_START = /^[\s[]*\{/;
/** Reporting tools export HTML or XML under the name .xls. */
const MARKUP_START = /^\s*<[a-z!?]/i;

export const ENCODING_MESSAGE =
  'This file is not UTF-8 text, so its letters could be misread. In Excel, choose Save As and the type “CSV UTF-8” or “Excel Workbook (.xlsx)”.';

/** The content decides the format, because a file's name often does not match it. */
export async function readSheets(
  file: Buffer,
  scoreHeader: HeaderScorer,
): Promise<{ format: ImportResult['format']; sheets: Sheet[] }> {
  const signature = file.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return { format: 'xlsx', sheets: await readXlsx(file) };
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw createFileError(
      'This is an old Excel file (.xls), or it has a password. In Excel, choose Save As and the type “Excel Workbook (.xlsx)”, without a password.',
    );
  }
  // UTF-16 and binary files have zero bytes. `readTable` refuses other encodings after it has looked at the headings.
  if (file.includes(0)) throw createFileError(ENCODING_MESSAGE);
  const text = new TextDecoder().decode(file);
  if (MARKUP_START.test(text)) {
    throw createFileError(
      'This is a web page, KML or XML file. Save it as “Excel Workbook (.xlsx)”, “CSV UTF-8” or GeoJSON.',
    );
  }
  if (JSON_START.test(text)) return { format: 'geojson', sheets: [{ name: '', rows: await readPointFeatures(text) }] };
  return { format: 'csv', sheets: [{ name: '', rows: await readCsv(text, scoreHeader) }] };
}
