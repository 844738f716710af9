import { BIN_REPORT_INTERVAL_HOURS } from '@civic/contract';
import type { Database } from '../../database/connection';
import { RequestError } from '../../http/RequestError';
import { isActiveOfficial } from '../complaints/transitionComplaint';
import { findRecentBinComplaint } from './queries';

interface BinReport {
  complaintUuid: string;
  binId: string;
  uid: string;
  now: Date;
}

/** Enforces BIN_REPORT_INTERVAL_HOURS, and returns the uid of the bin's officer, or null if it has no active one. */
export async function admitBinReport(transaction: Database, report: BinReport): Promise<string | null> {
  // The lock makes concurrent reports on one bin take turns until each has committed.
  const { officerUid } = await transaction
    .selectFrom('bins')
    .select('officerUid')
    .where('id', '=', report.binId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

  const recentComplaint = await findRecentBinComplaint(transaction, report);
  // A concurrent repeat of the same request is not a second report.
  if (recentComplaint && recentComplaint.id !== report.complaintUuid) {
    throw new RequestError(
      'binAlreadyReported',
      `Bin was reported in the last ${BIN_REPORT_INTERVAL_HOURS} hours: id=${recentComplaint.id}`,
    );
  }
  return officerUid !== null && (await isActiveOfficial(transaction, officerUid)) ? officerUid : null;
}
