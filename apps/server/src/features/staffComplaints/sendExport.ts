import { formatCityIsoDate, type QueueFilters, type User } from '@civic/contract';
import { stringify } from 'csv-stringify/sync';
import type { Response } from 'express';
import { Readable } from 'node:stream';
import type { Dependencies } from '../../dependencies';
import { CSV_OPTIONS } from '../../http/csvOptions';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { EXPORT_COLUMNS, type ExportRow, selectExportRows } from './exportRows';
import { checkDateRange } from './filters';
import { selectNewestMatches } from './newest';

/** A larger batch would block other requests for longer, and would survive minor garbage collections. */
export const EXPORT_BATCH_SIZE = 250;

/** Starts to stream every match of `filters` as CSV, newest first. */
export async function sendExport(
  dependencies: Dependencies,
  actor: User,
  filters: QueueFilters,
  response: Response,
): Promise<void> {
  checkDateRange(filters);
  // A search can be a mobile number or a name.
  const { search, ...auditedFilters } = filters;
  const details = { ...auditedFilters, hasSearch: Boolean(search) };
  await recordAuditEvent(dependencies, { actorUid: actor.uid, action: 'exportComplaints', subjectUids: [], details });

  const csvStream = Readable.from(generateCsv(dependencies, actor, filters), { objectMode: false });
  csvStream.once('error', (error) => {
    dependencies.logger.error({ err: error }, 'Complaint export failed');
    // A proxy that speaks HTTP/1.0 would take an orderly close for the end of the file.
    response.socket?.resetAndDestroy();
  });
  response.once('close', () => csvStream.destroy());
  csvStream.pipe(response.attachment(`complaints-${formatCityIsoDate(dependencies.clock.now())}.csv`));
}

/** Each batch is a statement of its own, so no connection or snapshot is held while the client reads. */
async function* generateCsv(dependencies: Dependencies, actor: User, filters: QueueFilters): AsyncGenerator<string> {
  // Excel reads a file as UTF-8 only if it starts with a byte-order mark.
  yield stringify([Object.keys(EXPORT_COLUMNS)], { ...CSV_OPTIONS, bom: true });

  let cursor: string | undefined;
  do {
    const rows: ExportRow[] = await selectNewestMatches(
      dependencies,
      actor,
      { ...filters, cursor, rowCount: EXPORT_BATCH_SIZE },
      selectExportRows,
    );
    const records = rows.map(({ cells }) => cells);
    yield stringify(records, CSV_OPTIONS);
    cursor = rows[EXPORT_BATCH_SIZE - 1]?.id;
  } while (cursor);
}
