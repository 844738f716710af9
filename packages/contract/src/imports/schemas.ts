import * as z from 'zod';
import { exportDatasetSchema, importDatasetSchema } from './datasets';

export const MAX_IMPORT_MEGABYTES = 10;
/** Binary megabytes, so that a file which Windows lists as 10 MB is accepted. */
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 2 ** 20;
export const MAX_IMPORT_ROW_COUNT = 50_000;
/** The longest list of errors, or of skipped rows, in a result. */
export const MAX_REPORTED_ROW_COUNT = 1_000;

export const importParamsSchema = z.object({ dataset: importDatasetSchema });
export const exportParamsSchema = z.object({ dataset: exportDatasetSchema });
/** Strict, so that a misspelt `dryRun` cannot write. */
export const importQuerySchema = z.strictObject({ dryRun: z.stringbool().default(false) });

/** The name of the file's column for each field's name. Null imports no column into the field. */
export const columnMappingSchema = z.record(z.string(), z.string().nullable());

const importErrorSchema = z.object({
  /** The row as a spreadsheet numbers it, or the GeoJSON feature, counted from 1. */
  rowNumber: z.number(),
  /** Null if the error concerns no single column of the file. */
  column: z.string().nullable(),
  message: z.string(),
});

export const importResultSchema = z.object({
  isImported: z.boolean(),
  format: z.enum(['csv', 'xlsx', 'geojson']),
  sheetNames: z.array(z.string()),
  /** Null while the choice among `sheetNames` is open. */
  sheet: z.string().nullable(),
  columns: z.array(z.object({ name: z.string(), samples: z.array(z.string()) })),
  mapping: columnMappingSchema,
  /** True if the rows are unchecked because a sheet or a column must be chosen first. The one error says which. */
  isChoiceRequired: z.boolean(),
  rowCount: z.number(),
  createdCount: z.number(),
  updatedCount: z.number(),
  unchangedCount: z.number(),
  invalidCount: z.number(),
  errors: z.array(importErrorSchema),
  /** Titles, totals, notes and repeated headings, which `rowCount` excludes. */
  skippedRows: z.array(z.object({ rowNumber: z.number(), text: z.string() })),
});

export type ColumnMapping = z.infer<typeof columnMappingSchema>;
export type ImportError = z.infer<typeof importErrorSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;

/** Corrections of what the server matches by itself. */
export interface ImportChoices {
  sheet?: string;
  mapping?: ColumnMapping;
}
