import { BIN_REPORT_INTERVAL_HOURS } from '@civic/contract';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import { RequestError } from '../../http/RequestError';
import { buildActiveOfficialQuery } from '../accounts/lockActiveOfficial';
import { type BinReport, findRecentBinComplaint } from './queries';

/** Throws if the citizen has recently reported the bin. The caller must hold the lock of `lockActiveUser`. */
export async function enforceBinReportInterval(transaction: Database, report: BinReport): Promise<void> {
  const recentComplaint = await findRecentBinComplaint(transaction, report);
  if (recentComplaint) {
    throw new RequestError(
      'binAlreadyReported',
      `Bin was reported in the last ${BIN_REPORT_INTERVAL_HOURS} hours: id=${recentComplaint.id}`,
    );
  }
}

const lockBinOfficer = prepareQuery((transaction, { binId }: Placeholders<{ binId: string }>) =>
  buildActiveOfficialQuery(
    transaction,
    transaction.selectFrom('bins').select('officerUid').where('id', '=', binId).$asScalar(),
  ),
);

export async function lockActiveBinOfficer(transaction: Database, binId: string): Promise<string | undefined> {
  const [officer] = await lockBinOfficer(transaction, { binId });
  return officer?.uid;
}
