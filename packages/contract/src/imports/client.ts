import { type Connection, sendRequest } from '../http/connection';
import type { ExportDataset, ImportDataset } from './datasets';
import { type ImportChoices, type ImportResult, importResultSchema } from './schemas';

/** Allows MAX_IMPORT_BYTES at about 1 Mbit/s, and the time to check it. */
export const IMPORT_TIMEOUT_MS = 120_000;

interface ImportRequest extends ImportChoices {
  file: Blob;
  dryRun?: boolean;
}

export function importCityData(
  connection: Connection,
  dataset: ImportDataset,
  request: ImportRequest,
): Promise<ImportResult> {
  const { file, sheet, mapping, dryRun = false } = request;
  const body = new FormData();
  if (sheet !== undefined) body.append('sheet', sheet);
  if (mapping) body.append('mapping', JSON.stringify(mapping));
  body.append('file', file);
  const path = `/staff/imports/${dataset}`;
  return sendRequest(
    connection,
    { method: 'POST', path, query: { dryRun: String(dryRun) }, body, timeoutMs: IMPORT_TIMEOUT_MS },
    importResultSchema,
  );
}

export function getImportTemplateUrl(dataset: ImportDataset): string {
  return `/staff/imports/${dataset}/template`;
}

export function getDatasetExportUrl(dataset: ExportDataset): string {
  return `/staff/imports/${dataset}/export`;
}
