import type * as z from 'zod';

/** `message` is that of a CellProblem. */
export interface FieldProblem {
  fieldName: string;
  message: string;
}

/** One dataset's rules for one import. `Row` is a parsed row, which lacks the fields whose cells are empty. */
export interface Importer<Row, Stored extends Row> {
  /** Parses the row's filled cells, keyed by field name. */
  rowSchema: z.ZodType<Row>;
  /** Of several records with one key, a row updates the last. */
  storedRecords: Stored[];
  /** Rows and records with equal keys are the same record. */
  getKey: (record: Row) => string;
  /** The key in users' words, and the field at which a repeated key is reported. */
  keyDescription: { fieldName: string; text: string };
  /** Recognizes a record whose key the file corrects: one row and one record that nothing else matched share this. */
  getPartialKey?: (record: Row) => string;
  /** Restricts the matches by `getPartialKey`. */
  isCorrection?: (row: Row, storedRecord: Stored) => boolean;
  buildRecord: (row: Row, storedRecord: Stored | undefined) => Stored;
  /** Checks the rules that involve stored values or other rows. Called in row order. */
  checkRecord?: (record: Stored, rows: Row[]) => FieldProblem[];
  saveRecords: (records: Stored[]) => Promise<void>;
}

/** Keys ignore case. */
export function joinKey(...parts: (string | number)[]): string {
  return parts.join('\n').toLowerCase();
}

export function getFieldProblems(error: z.ZodError | undefined): FieldProblem[] {
  return error?.issues.map(({ path, message }) => ({ fieldName: String(path[0]), message })) ?? [];
}
