import type { Options } from 'csv-stringify/sync';

/** Text is always quoted, because a spreadsheet that also splits at ";" or a tab could find a formula inside it. */
export const CSV_OPTIONS: Options = { record_delimiter: 'windows', escape_formulas: true, quoted_string: true };
