import { IMPORT_FIELDS, type ImportDataset, type ImportError } from '@civic/contract';
import type * as z from 'zod';
import { parsePositionCell } from '../cells/coordinates';
import type { SheetRow } from '../files/sheet';
import type { MatchedTable } from '../table/readTable';
import { type FieldProblem, getFieldProblems } from './importer';
import { describeProblem } from './messages';

/** What people and exports write in place of leaving a cell empty. */
const EMPTY_CELL = /^(?:\p{Pd}*|#?n\/a|n\.?a\.?|nil|null|none)$/iu;
/** Examples: "#REF!", "#DIV/0!", "####", and LibreOffice's "Err:502". */
const FORMULA_ERROR = /^(?:#[A-Z/0]+[!?]|##+|Err:\d{3})$/;
/** Saving in a legacy encoding replaces each Telugu letter with "?". A wrong conversion leaves U+FFFD. */
const ENCODING_ERROR = /(?:^|\s)\?{3}|\ufffd/;

export interface RowReader {
  parseRow: <Row>(schema: z.ZodType<Row>, row: SheetRow) => { value: Row } | { errors: ImportError[] };
  createErrors: (row: SheetRow, problems: FieldProblem[]) => ImportError[];
}

/** Translates between the columns of `table` and the fields of `dataset`. */
export function createRowReader(dataset: ImportDataset, { columns, mapping }: MatchedTable): RowReader {
  const fields = IMPORT_FIELDS[dataset].map((field) => ({
    ...field,
    columnIndex: columns.findIndex(({ name }) => name === mapping[field.name]),
  }));
  const hasPositionColumn = mapping.lat === mapping.lng;

  function getCellTexts({ cells }: SheetRow): Record<string, string> {
    const texts: Record<string, string> = {};
    for (const { name, columnIndex } of fields) {
      const text = cells[columnIndex] ?? '';
      if (!EMPTY_CELL.test(text)) texts[name] = text;
    }
    return texts;
  }

  /** Reports the first problem of each field, in the template's order. A `position` problem is reported at `lat`. */
  function createErrors(row: SheetRow, problems: FieldProblem[]): ImportError[] {
    const texts = getCellTexts(row);
    texts.position = hasPositionColumn ? `${texts.lat}` : `${texts.lat}, ${texts.lng}`;
    return fields.flatMap(({ name, label }) => {
      const problem = problems.find(({ fieldName }) => name === (fieldName === 'position' ? 'lat' : fieldName));
      if (!problem) return [];
      const message = describeProblem(problem.message, label, texts[problem.fieldName]);
      return { rowNumber: row.rowNumber, column: mapping[name] ?? null, message };
    });
  }

  function parseRow<Row>(schema: z.ZodType<Row>, row: SheetRow): { value: Row } | { errors: ImportError[] } {
    if (row.error) return { errors: [{ rowNumber: row.rowNumber, column: null, message: row.error }] };
    const texts = getCellTexts(row);
    if (hasPositionColumn && texts.lat) {
      const position = parsePositionCell(texts.lat);
      const message = 'is not a latitude and a longitude, like 17.7412, 83.3385.';
      if (!position) return { errors: createErrors(row, [{ fieldName: 'position', message }]) };
      Object.assign(texts, { lat: String(position.lat), lng: String(position.lng) });
    }
    const result = schema.safeParse(texts);
    const problems = [...findCorruptCells(texts), ...getFieldProblems(result.error)];
    return result.success && problems.length === 0 ? { value: result.data } : { errors: createErrors(row, problems) };
  }

  return { parseRow, createErrors };
}

function findCorruptCells(texts: Record<string, string>): FieldProblem[] {
  return Object.entries(texts).flatMap(([fieldName, text]) => {
    if (FORMULA_ERROR.test(text))
      return { fieldName, message: 'is a spreadsheet error. Correct the formula, or type the value.' };
    if (ENCODING_ERROR.test(text))
      return {
        fieldName,
        message: 'lost letters when the file was saved. Save the original as “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
      };
    return [];
  });
}
