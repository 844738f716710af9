import { CsvError, type Info, type Options, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { createFileError } from '../../../http/RequestError';
import {
  createColumnLimitError,
  createRowLimitError,
  LEADING_ROW_COUNT,
  MAX_COLUMN_COUNT,
  MAX_SHEET_ROW_COUNT,
} from './limits';
import { normalizeCell, type SheetRow } from './sheet';

/** The comma is last, so that it has the lowest precedence: it also occurs inside values. */
const DELIMITERS = ['\t', ';', '|', ','];
/** Excel reads this line as an instruction, and does not count it as a row. */
const DELIMITER_LINE = /^"?sep=(.).*(?:\r\n?|\n)/i;
const SAMPLE_LENGTH = 32_000;
const CHUNK_BYTES = 8_192;
const SEPARATOR_BYTES = new Set(Buffer.from(`${DELIMITERS.join('')}\r\n`));
/** Allows a row of bare delimiters after each row of data. */
const MAX_RECORD_COUNT = 2 * MAX_SHEET_ROW_COUNT;
const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
} satisfies Options;

/** Returns how many required fields have a heading among `cells`. */
export type HeaderScorer = (cells: string[]) => number;

export async function readCsv(text: string, scoreHeader: HeaderScorer): Promise<SheetRow[]> {
  const delimiter = DELIMITER_LINE.exec(text)?.[1] ?? detectDelimiter(text.slice(0, SAMPLE_LENGTH), scoreHeader);
  const parser = parse({ ...PARSER_OPTIONS, delimiter, info: true });
  const bytes = trimSeparators(Buffer.from(text.replace(DELIMITER_LINE, '')));
  const chunks = Readable.from(generateChunks(bytes));
  const records: AsyncIterable<{ record: string[]; info: Info }> = chunks.pipe(parser);
  const rows: SheetRow[] = [];
  try {
    for await (const { record, info } of records) {
      if (record.findLastIndex((cell) => cell !== '') >= MAX_COLUMN_COUNT) throw createColumnLimitError();
      const cells = record.slice(0, MAX_COLUMN_COUNT).map(normalizeCell);
      if (cells.some((cell) => cell !== '')) rows.push({ rowNumber: countRows(info), cells });
      if (rows.length > MAX_SHEET_ROW_COUNT || info.records > MAX_RECORD_COUNT) throw createRowLimitError();
    }
  } catch (error) {
    // With PARSER_OPTIONS, only quotation marks can cause a CsvError.
    if (!(error instanceof CsvError)) throw error;
    throw createFileError(
      `Row ${countRows(parser.info) + 1} has a quotation mark (") that does not enclose a whole value. Remove it.`,
    );
  }
  return rows;
}

/** Excel saves formatted empty rows as bare delimiters, up to a million of them. */
function trimSeparators(bytes: Buffer): Buffer {
  return bytes.subarray(0, bytes.findLastIndex((byte) => !SEPARATOR_BYTES.has(byte)) + 1);
}

/** Unlike `info.lines`, this ignores line breaks inside cells. */
function countRows(info: Info): number {
  return info.records + info.empty_lines;
}

/** Chooses the delimiter that reveals the most headings, and then the one that splits the most rows. */
function detectDelimiter(sample: string, scoreHeader: HeaderScorer): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const records = parseSync(sample, {
      ...PARSER_OPTIONS,
      delimiter,
      to: LEADING_ROW_COUNT,
      skip_records_with_error: true,
    });
    const splitRecords = records.filter((record) => record.length > 1);
    const headingCount = Math.max(0, ...splitRecords.map(scoreHeader));
    return { delimiter, score: headingCount * LEADING_ROW_COUNT + splitRecords.length };
  });
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).delimiter;
}

/** Yields to the event loop between chunks. */
async function* generateChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}
