import { type ImportChoices, type ImportDataset, type ImportResult, MAX_REPORTED_ROW_COUNT } from '@civic/contract';
import pLimit from 'p-limit';
import type { Dependencies } from '../../dependencies';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { lockCityData } from '../cityData/lockCityData';
import { createAreaImporter } from './datasets/areas';
import { createBinImporter } from './datasets/bins';
import { createContactImporter } from './datasets/contacts';
import { createMetricImporter } from './datasets/metrics';
import { createPoiImporter } from './datasets/pois';
import { getExcerpt, getFilledCells } from './files/sheet';
import { type ImportPlan, planImport } from './rows/planImport';
import { createRowReader } from './rows/rowReader';
import { type MatchedTable, readTable } from './table/readTable';

/** One import at a time bounds the memory, the child processes and the database connections that imports use. */
const limitConcurrency = pLimit(1);

interface ImportRequest {
  actorUid: string;
  dataset: ImportDataset;
  file: Buffer;
  choices: ImportChoices;
  isDryRun: boolean;
}

/** Saves every change in `file`, or none if a row is invalid. */
export function runImport(dependencies: Dependencies, request: ImportRequest): Promise<ImportResult> {
  return limitConcurrency(async () => {
    const table = await readTable(request.dataset, request.file, request.choices);
    if (table.choiceMessage) return describeTable(table);
    return dependencies.database
      .transaction()
      .execute((transaction) => importTable({ ...dependencies, database: transaction }, request, table));
  });
}

async function importTable(
  dependencies: Dependencies,
  { actorUid, dataset, isDryRun }: ImportRequest,
  table: MatchedTable,
): Promise<ImportResult> {
  if (!isDryRun) await lockCityData(dependencies.database);
  const { saveChanges, ...outcome } = await planDatasetImport(dependencies, dataset, table);
  const { createdCount, updatedCount, invalidCount } = outcome;
  const isImported = !isDryRun && invalidCount === 0;
  if (isImported && createdCount + updatedCount > 0) {
    await saveChanges();
    const details = { dataset, createdCount, updatedCount };
    await recordAuditEvent(dependencies, { actorUid, action: 'importCityData', subjectUids: [], details });
  }
  return { ...describeTable(table), ...outcome, isImported };
}

async function planDatasetImport(
  dependencies: Dependencies,
  dataset: ImportDataset,
  table: MatchedTable,
): Promise<ImportPlan> {
  const reader = createRowReader(dataset, table);
  switch (dataset) {
    case 'bins':
      return planImport(await createBinImporter(dependencies), reader, table);
    case 'wifi':
    case 'callbox':
    case 'toilet':
    case 'keyLocation':
      return planImport(await createPoiImporter(dependencies, dataset), reader, table);
    case 'contacts':
      return planImport(await createContactImporter(dependencies), reader, table);
    case 'areas':
      return planImport(await createAreaImporter(dependencies), reader, table);
    case 'metrics':
      return planImport(await createMetricImporter(dependencies, table), reader, table);
  }
}

/** Returns the result before any row is checked. */
function describeTable(table: MatchedTable): ImportResult {
  const { format, sheet, sheetNames, header, columns, mapping, choiceMessage, dataRows } = table;
  return {
    isImported: false,
    format,
    sheet,
    sheetNames,
    columns: columns.filter(({ heading, samples }) => heading !== '' || samples.length > 0),
    mapping,
    isChoiceRequired: choiceMessage !== undefined,
    rowCount: dataRows.length,
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    invalidCount: 0,
    errors: choiceMessage ? [{ rowNumber: header?.rowNumber ?? 1, column: null, message: choiceMessage }] : [],
    skippedRows: [...table.titleRows, ...table.skippedRows]
      .slice(0, MAX_REPORTED_ROW_COUNT)
      .map((row) => ({ rowNumber: row.rowNumber, text: getExcerpt(getFilledCells(row).join(' ')) })),
  };
}
