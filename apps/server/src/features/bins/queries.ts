import { BIN_REPORT_INTERVAL_HOURS, type complaintSummarySchema, getBinIdKey } from '@civic/contract';
import { subHours } from 'date-fns/subHours';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import { RequestError } from '../../http/RequestError';
import { addPhotoUrls, SUMMARY_COLUMNS } from '../complaints/queries';
import type { BinRow } from './tables';

/** Finds an active bin by its exact QR payload, or by its ID as people type it. */
export async function getBinByCode(database: Database, code: string): Promise<BinRow> {
  return database
    .selectFrom('bins')
    .selectAll()
    .where((eb) => eb('qrPayload', '=', code).or('idKey', '=', getBinIdKey(code)))
    .where('active', '=', true)
    .orderBy((eb) => eb('qrPayload', '=', code), 'desc')
    .executeTakeFirstOrThrow(() => new RequestError('binNotFound', 'No active bin has this QR payload or ID'));
}

/** Returns the complaint of `uid` that prevents another on `binId` at `now`. */
export async function findRecentBinComplaint(
  database: Database,
  { binId, uid, now }: { binId: string; uid: string; now: Date },
): Promise<z.input<typeof complaintSummarySchema> | null> {
  const row = await database
    .selectFrom('complaints')
    .select(SUMMARY_COLUMNS)
    .where('uid', '=', uid)
    .where('binId', '=', binId)
    .where('createdAt', '>', subHours(now, BIN_REPORT_INTERVAL_HOURS))
    .executeTakeFirst();
  return row ? addPhotoUrls(row) : null;
}
