import { type ImportError, type ImportResult, MAX_REPORTED_ROW_COUNT } from '@civic/contract';
import { isDeepStrictEqual } from 'node:util';
import { createFileError } from '../../../http/RequestError';
import type { SheetRow } from '../files/sheet';
import { mapInSlices } from '../mapInSlices';
import type { Table } from '../table/extractTable';
import type { Importer } from './importer';
import { matchRecords } from './matchRecords';
import type { RowReader } from './rowReader';

export interface ImportPlan extends Pick<
  ImportResult,
  'createdCount' | 'updatedCount' | 'unchangedCount' | 'invalidCount' | 'errors'
> {
  saveChanges: () => Promise<void>;
}

interface ParsedRows<Row> {
  rowsByKey: Map<string, { row: SheetRow; value: Row }>;
  /** One list for each invalid row. */
  errorLists: ImportError[][];
}

/** Computes what importing `dataRows` would change, and writes nothing. */
export async function planImport<Row, Stored extends Row>(
  importer: Importer<Row, Stored>,
  reader: RowReader,
  { titleRows, header, dataRows }: Table,
): Promise<ImportPlan> {
  const omittedRow = [...titleRows, header].find((row) => row && 'value' in reader.parseRow(importer.rowSchema, row));
  if (omittedRow) {
    throw createFileError(
      `Row ${omittedRow.rowNumber} belongs to the list, but has no headings above it. Put the headings in the first row.`,
    );
  }
  const { rowsByKey, errorLists } = await parseRows(importer, reader, dataRows);
  const matches = await matchRecords(importer, rowsByKey);
  const values = Array.from(rowsByKey.values(), ({ value }) => value);
  const createdRecords: Stored[] = [];
  const updatedRecords: Stored[] = [];
  await mapInSlices(rowsByKey, ([key, { row, value }]) => {
    const match = matches.get(key);
    if (match && 'ambiguity' in match) {
      const { fieldName } = importer.keyDescription;
      errorLists.push(reader.createErrors(row, [{ fieldName, message: match.ambiguity }]));
      return;
    }
    const storedRecord = match?.record;
    const record = importer.buildRecord(value, storedRecord);
    const problems = importer.checkRecord?.(record, values) ?? [];
    if (problems.length > 0) errorLists.push(reader.createErrors(row, problems));
    else if (!storedRecord) createdRecords.push(record);
    else if (!isDeepStrictEqual(record, storedRecord)) updatedRecords.push(record);
  });
  const errors = errorLists.flat().sort((first, second) => first.rowNumber - second.rowNumber);
  return {
    createdCount: createdRecords.length,
    updatedCount: updatedRecords.length,
    unchangedCount: dataRows.length - createdRecords.length - updatedRecords.length - errorLists.length,
    invalidCount: errorLists.length,
    errors: errors.slice(0, MAX_REPORTED_ROW_COUNT),
    saveChanges: () => importer.saveRecords([...updatedRecords, ...createdRecords]),
  };
}

/** Drops a row that exactly repeats an earlier one. A row that contradicts an earlier one is invalid. */
async function parseRows<Row, Stored extends Row>(
  { rowSchema, getKey, keyDescription }: Importer<Row, Stored>,
  reader: RowReader,
  rows: SheetRow[],
): Promise<ParsedRows<Row>> {
  const { rowsByKey, errorLists }: ParsedRows<Row> = { rowsByKey: new Map(), errorLists: [] };
  await mapInSlices(rows, (row) => {
    const result = reader.parseRow(rowSchema, row);
    if ('errors' in result) {
      errorLists.push(result.errors);
      return;
    }
    const key = getKey(result.value);
    const previousRow = rowsByKey.get(key);
    if (!previousRow) {
      rowsByKey.set(key, { row, value: result.value });
    } else if (!isDeepStrictEqual(previousRow.value, result.value)) {
      const message = `has the same ${keyDescription.text} as row ${previousRow.row.rowNumber}, with other values. Keep one of the two.`;
      errorLists.push(reader.createErrors(row, [{ fieldName: keyDescription.fieldName, message }]));
    }
  });
  return { rowsByKey, errorLists };
}
