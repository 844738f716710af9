import { BIN_REPORT_INTERVAL_HOURS, type complaintSummarySchema, getBinIdKey } from '@civic/contract';
import { subHours } from 'date-fns/subHours';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import { RequestError } from '../../http/RequestError';
import { addPhotoUrls, SUMMARY_COLUMNS } from '../complaints/queries';
import type { BinRow } from './tables';

export interface BinReport {
  binId: string;
  uid: string;
  now: Date;
}

const selectBin = prepareQuery((database, { code, idKey }: Placeholders<{ code: string; idKey: string }>) =>
  database
    .selectFrom('bins')
    .select(['id', 'idKey', 'qrPayload', 'wardNo', 'lat', 'lng', 'officerUid', 'active'])
    .where((eb) => eb('qrPayload', '=', code).or('idKey', '=', idKey))
    .where('active', '=', true)
    .orderBy((eb) => eb('qrPayload', '=', code), 'desc'),
);

/** Finds an active bin by its exact QR payload, or by its ID as people type it. */
export async function getBinByCode(database: Database, code: string): Promise<BinRow> {
  const [bin] = await selectBin(database, { code, idKey: getBinIdKey(code) });
  if (!bin) throw new RequestError('binNotFound', 'No active bin has this QR payload or ID');
  return bin;
}

const selectBinComplaints = prepareQuery(
  (database, { binId, uid, createdAfter }: Placeholders<{ binId: string; uid: string; createdAfter: Date }>) =>
    database
      .selectFrom('complaints')
      .select(SUMMARY_COLUMNS)
      .where('uid', '=', uid)
      .where('binId', '=', binId)
      .where('createdAt', '>', createdAfter),
);

/** Returns the complaint of `uid` that prevents another on `binId` at `now`. */
export async function findRecentBinComplaint(
  database: Database,
  { binId, uid, now }: BinReport,
): Promise<z.input<typeof complaintSummarySchema> | null> {
  const createdAfter = subHours(now, BIN_REPORT_INTERVAL_HOURS);
  const [row] = await selectBinComplaints(database, { binId, uid, createdAfter });
  return row ? addPhotoUrls(row) : null;
}
