import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import * as z from 'zod';
import { createFileError } from '../../../http/RequestError';
import { mapInSlices } from '../mapInSlices';
import { createColumnLimitError, createRowLimitError, MAX_COLUMN_COUNT, MAX_SHEET_ROW_COUNT } from './limits';
import { getFilledCells, normalizeCell, type Sheet } from './sheet';

const SCRIPT_PATH = fileURLToPath(new URL('./xlsxProcess.js', import.meta.url));
const LIMITS = { maxExpandedBytes: 100_000_000, maxRowCount: MAX_SHEET_ROW_COUNT, maxColumnCount: MAX_COLUMN_COUNT };
const MAX_HEAP_MEGABYTES = 512;
const MAX_OUTPUT_BYTES = 40_000_000;
const TIMEOUT_MS = 30_000;

const REFUSALS = {
  tooManyRows: createRowLimitError,
  tooManyColumns: createColumnLimitError,
  tooLarge: () =>
    createFileError(
      'This workbook is too large to open. Copy the list into a new workbook, or save it as “CSV UTF-8”.',
    ),
  unreadable: () =>
    createFileError(
      'This file is damaged, or is not an Excel workbook. Open it and save it as “Excel Workbook (.xlsx)” or “CSV UTF-8”.',
    ),
};

const outputSchema = z.union([
  z.array(z.object({ name: z.string(), rows: z.array(z.unknown()) })),
  z.enum(['tooManyRows', 'tooManyColumns', 'tooLarge', 'unreadable']),
]);
const rowSchema = z.object({ rowNumber: z.number(), cells: z.array(z.string().overwrite(normalizeCell)) });
/** The heap limit and the timeout end the process with a signal. */
const exceededLimitSchema = z.union([
  z.object({ signal: z.string() }),
  z.object({ code: z.literal('ERR_CHILD_PROCESS_STDIO_MAXBUFFER') }),
]);

/** The library parses synchronously and has no memory limit, so it runs in a process of its own. */
export async function readXlsx(file: Buffer): Promise<Sheet[]> {
  const output = outputSchema.parse(JSON.parse(await runXlsxProcess(file)));
  if (typeof output === 'string') throw REFUSALS[output]();
  const sheets: Sheet[] = [];
  for (const sheet of output) {
    const rows = await mapInSlices(sheet.rows, (row) => rowSchema.parse(row));
    sheets.push({ name: sheet.name, rows: rows.filter((row) => getFilledCells(row).length > 0) });
  }
  return sheets;
}

async function runXlsxProcess(file: Buffer): Promise<string> {
  const nodeArguments = [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, SCRIPT_PATH, JSON.stringify(LIMITS)];
  const execution = promisify(execFile)(process.execPath, nodeArguments, {
    timeout: TIMEOUT_MS,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  // If the process exits before it has read its input, `execution` rejects with the cause.
  execution.child.stdin?.on('error', () => undefined).end(file);
  try {
    return (await execution).stdout;
  } catch (error) {
    throw exceededLimitSchema.safeParse(error).success ? REFUSALS.tooLarge() : error;
  }
}
