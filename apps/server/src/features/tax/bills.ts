import type { AssessmentKey, BillSnapshot } from '@civic/contract';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { CitySystemError } from '../../integrations/citySystem';
import type { Assessment } from '../../integrations/taxSystem';

const TAX_TIMEOUT_MS = 5_000;

export async function fetchAssessment(
  { taxSystem, logger }: Dependencies,
  key: AssessmentKey,
): Promise<Assessment | 'notFound' | 'unavailable'> {
  try {
    return (await taxSystem.findAssessment(key, TAX_TIMEOUT_MS)) ?? 'notFound';
  } catch (error) {
    if (!(error instanceof CitySystemError)) throw error;
    logger.warn({ err: error }, 'Tax system request failed');
    return 'unavailable';
  }
}

export function createBillSnapshot({ outstanding, dueDate, lines }: Assessment, fetchedAt: Date): BillSnapshot {
  return { outstanding, dueDate, lines, fetchedAt: fetchedAt.toISOString() };
}

export async function saveBillSnapshot(database: Database, accountId: string, bill: BillSnapshot): Promise<void> {
  const columns = { ...bill, lines: JSON.stringify(bill.lines) };
  await database
    .insertInto('billSnapshots')
    .values({ ...columns, accountId })
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet(columns))
    .execute();
}
