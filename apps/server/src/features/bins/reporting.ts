import { BIN_REPORT_INTERVAL_HOURS } from '@civic/contract';
import type { Database } from '../../database/connection';
import { RequestError } from '../../http/RequestError';
import { isActiveOfficial } from '../accounts/isActiveOfficial';
import { findRecentBinComplaint } from './queries';

interface BinReport {
  complaintUuid: string;
  binId: string;
  uid: string;
  now: Date;
}

/** Throws if the citizen has recently reported the bin. The caller must hold the lock of `lockActiveUser`. */
export async function enforceBinReportInterval(transaction: Database, report: BinReport): Promise<void> {
  const recentComplaint = await findRecentBinComplaint(transaction, report);
  // A concurrent repeat of the same request is not a second report.
  if (recentComplaint && recentComplaint.id !== report.complaintUuid) {
    throw new RequestError(
      'binAlreadyReported',
      `Bin was reported in the last ${BIN_REPORT_INTERVAL_HOURS} hours: id=${recentComplaint.id}`,
    );
  }
}

export async function findActiveBinOfficer(transaction: Database, binId: string): Promise<string | null> {
  const query = transaction.selectFrom('bins').select('officerUid').where('id', '=', binId);
  const { officerUid } = await query.executeTakeFirstOrThrow();
  return officerUid !== null && (await isActiveOfficial(transaction, officerUid)) ? officerUid : null;
}
