import type * as z from 'zod';

/** `message` is that of a CellProblem. */
export interface FieldProblem {
  fieldName: string;
  message: string;
}

/** Compares the rows and the stored records that are left after matching by key. */
export interface PartialMatcher<Row, Stored extends Row> {
  /** A row is compared only with the records that share one of these keys. */
  getKeys: (record: Row) => string[];
  /** The row updates the record if this holds for no other. */
  isSameRecord: (row: Row, storedRecord: Stored) => boolean;
  /** Whether the row could equally be a new record or a change to `storedRecord`, and so is invalid. */
  isAmbiguous: (row: Row, storedRecord: Stored) => boolean;
  describeAmbiguity: (storedRecord: Stored) => string;
}

/** One dataset's rules for one import. `Row` is a parsed row, which lacks the fields whose cells are empty. */
export interface Importer<Row, Stored extends Row> {
  /** Parses the row's filled cells, keyed by field name. */
  rowSchema: z.ZodType<Row>;
  /** Of several records with one key, a row updates the last. */
  storedRecords: Stored[];
  /** Rows and records with equal keys are the same record. */
  getKey: (record: Row) => string;
  /** The key in users' words, and the field at which a repeated or ambiguous key is reported. */
  keyDescription: { fieldName: string; text: string };
  partialMatcher?: PartialMatcher<Row, Stored>;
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
