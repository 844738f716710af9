import { type ImportChoices, type ImportDataset, type ImportResult, MAX_IMPORT_ROW_COUNT } from '@civic/contract';
import { isUtf8 } from 'node:buffer';
import { createFileError } from '../../../http/RequestError';
import { createRowLimitError } from '../files/limits';
import { ENCODING_MESSAGE, readSheets } from '../files/readSheets';
import { getExcerpt, type SheetRow } from '../files/sheet';
import { mapInSlices } from '../mapInSlices';
import { extractTable, type Table } from './extractTable';
import { createHeaderScorer } from './headings';
import { type ColumnMatch, describeMissingFields, matchColumns } from './matchColumns';

export type MatchedTable = Table &
  Omit<ColumnMatch, 'missingFields'> &
  Pick<ImportResult, 'format' | 'sheet' | 'sheetNames'>;

/** Finds the table of `dataset` in `file`, and the column of each field. */
export async function readTable(dataset: ImportDataset, file: Buffer, choices: ImportChoices): Promise<MatchedTable> {
  const scoreHeader = createHeaderScorer(dataset);
  const { format, sheets } = await readSheets(file, scoreHeader);
  const tables: Table[] = [];
  for (const sheet of sheets) {
    const table = await extractTable(sheet, scoreHeader);
    if (table.dataRows.length > 0) tables.push(table);
  }
  if (tables.length === 0)
    throw createFileError('This file has no rows to import. Put the headings in one row, and the list below them.');

  const [table, otherTable] = await findCandidateTables(dataset, tables, choices.sheet);
  if (!table) throw createFileError(`This file has no rows on a sheet named “${getExcerpt(choices.sheet ?? '')}”.`);
  if (table.dataRows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();
  if (table.secondHeader && !otherTable) {
    throw createFileError(
      `Row ${table.secondHeader.rowNumber} has headings that differ from those above it. Put the whole list under one row of headings, or each table in a file of its own.`,
    );
  }
  const { mapping, choiceMessage, missingFields } = matchColumns(dataset, table.columns, choices.mapping);
  if (format !== 'xlsx' && !isUtf8(file)) {
    // Saving the file again is not enough if it also lacks a column.
    throw createFileError(
      missingFields.length > 0 ? `${describeMissingFields(missingFields)} ${ENCODING_MESSAGE}` : ENCODING_MESSAGE,
    );
  }
  return {
    ...table,
    dataRows: format === 'csv' ? markShiftedRows(table) : table.dataRows,
    format,
    sheetNames: tables.map(({ sheetName }) => sheetName),
    sheet: otherTable ? null : table.sheetName,
    mapping,
    choiceMessage: otherTable ? 'More than one sheet could hold this list. Choose the sheet to import.' : choiceMessage,
  };
}

/** Returns the chosen sheet's table, else those with every required column, else all of them. */
async function findCandidateTables(
  dataset: ImportDataset,
  tables: Table[],
  chosenSheet: string | undefined,
): Promise<Table[]> {
  if (chosenSheet !== undefined) return tables.filter(({ sheetName }) => sheetName === chosenSheet);
  const matches = await mapInSlices(tables, (table) => ({ table, ...matchColumns(dataset, table.columns) }));
  const completeTables = matches.filter(({ choiceMessage }) => !choiceMessage).map(({ table }) => table);
  return completeTables.length > 0 ? completeTables : tables;
}

/** A delimiter in an unquoted value, as in 4,12,000, moves the following values into the wrong columns. */
function markShiftedRows({ header, dataRows }: Table): SheetRow[] {
  if (!header) return dataRows;
  const error =
    'This row has more values than there are headings. Put quotation marks around a value that contains a comma.';
  const findLastFilledIndex = ({ cells }: SheetRow): number => cells.findLastIndex((cell) => cell !== '');
  return dataRows.map((row) =>
    row.cells.length > header.cells.length && findLastFilledIndex(row) > findLastFilledIndex(header)
      ? { ...row, error }
      : row,
  );
}
