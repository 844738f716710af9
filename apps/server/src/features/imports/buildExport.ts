import { type ExportDataset, IMPORT_FIELDS } from '@civic/contract';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { splitIntoBatches } from '../../database/splitIntoBatches';
import { CSV_OPTIONS } from '../../http/csvOptions';
import { mapInSlices } from './mapInSlices';

/** Returns every record of `dataset` as CSV with the template's columns. Importing it unedited changes nothing. */
export async function buildExport(database: Database, dataset: ExportDataset): Promise<string> {
  const fields = IMPORT_FIELDS[dataset];
  // Excel reads a file as UTF-8 only if it starts with a byte-order mark.
  const header = stringify([fields.map(({ label }) => label)], { ...CSV_OPTIONS, bom: true });
  const batches = await mapInSlices(splitIntoBatches(await selectRecords(database, dataset)), (records) =>
    stringify(records, {
      ...CSV_OPTIONS,
      columns: fields.map(({ name }) => name),
      cast: { boolean: (value) => (value ? 'Yes' : 'No') },
    }),
  );
  return header + batches.join('');
}

function selectRecords(database: Database, dataset: ExportDataset): Promise<object[]> {
  if (dataset === 'contacts') return database.selectFrom('contacts').selectAll().orderBy('sortOrder').execute();
  return database
    .selectFrom('pois')
    .selectAll()
    .where('kind', '=', dataset)
    .orderBy(sql`lower(name), id`)
    .execute();
}
