import { formatCityIsoDate, type QueueFilters, type User } from '@civic/contract';
import { type Options, stringify } from 'csv-stringify/sync';
import type { Response } from 'express';
import { Readable } from 'node:stream';
import type { Dependencies } from '../../dependencies';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { EXPORT_COLUMNS, selectExportRows } from './exportRows';
import { buildFilteredQuery, type ComplaintsQuery } from './filters';
import { orderByNewest } from './queue';

/** A larger batch would block other requests for longer, and would survive minor garbage collections. */
export const EXPORT_BATCH_SIZE = 100;

// Text is always quoted, because a spreadsheet that also splits at ";" or a tab could find a formula inside it.
const CSV_OPTIONS: Options = { record_delimiter: 'windows', escape_formulas: true, quoted_string: true };

/** Starts to stream every match of `filters` as CSV, newest first. */
export async function sendExport(
  dependencies: Dependencies,
  actor: User,
  filters: QueueFilters,
  response: Response,
): Promise<void> {
  const query = buildFilteredQuery(dependencies, actor, filters);
  // A search can be a mobile number or a name.
  const { search, ...auditedFilters } = filters;
  const details = { ...auditedFilters, hasSearch: Boolean(search) };
  await recordAuditEvent(dependencies, { actorUid: actor.uid, action: 'exportComplaints', subjectUids: [], details });

  const csvStream = Readable.from(generateCsv(query, filters), { objectMode: false });
  csvStream.once('error', (error) => {
    dependencies.logger.error({ err: error }, 'Complaint export failed');
    // A proxy that speaks HTTP/1.0 would take an orderly close for the end of the file.
    response.socket?.resetAndDestroy();
  });
  response.once('close', () => csvStream.destroy());
  csvStream.pipe(response.attachment(`complaints-${formatCityIsoDate(dependencies.clock.now())}.csv`));
}

/** Each batch is a statement of its own, so no connection or snapshot is held while the client reads. */
async function* generateCsv(query: ComplaintsQuery, filters: QueueFilters): AsyncGenerator<string> {
  // Excel reads a file as UTF-8 only if it starts with a byte-order mark.
  yield stringify([Object.keys(EXPORT_COLUMNS)], { ...CSV_OPTIONS, bom: true });

  const cellGetters = Object.values(EXPORT_COLUMNS);
  let cursor: string | undefined;
  do {
    const rows = await selectExportRows(orderByNewest(query, filters, cursor).limit(EXPORT_BATCH_SIZE));
    const records = rows.map((row) => cellGetters.map((getCell) => getCell(row)));
    yield stringify(records, CSV_OPTIONS);
    cursor = rows[EXPORT_BATCH_SIZE - 1]?.id;
  } while (cursor);
}
