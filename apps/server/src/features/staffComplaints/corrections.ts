import {
  type Correction,
  type CorrectionRequest,
  getDueAt,
  isCorrectableKind,
  isOverdue,
  type User,
} from '@civic/contract';
import type { Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createInputError, RequestError } from '../../http/RequestError';
import { findAddressInWard } from '../city/geocoding';
import { findCategory, selectWardNos } from '../city/queries';
import { withdrawOverdueEscalation } from '../complaints/escalation';
import { lockComplaintRow } from '../complaints/queries';
import type { ComplaintRow, ComplaintTables } from '../complaints/tables';

interface PlannedCorrection extends Pick<Correction, 'field' | 'fromValue' | 'toValue'> {
  columns: Updateable<ComplaintTables['complaints']>;
}

/** Changes the ward or the category of an open complaint. The position, the status and the officer stay. */
export async function applyCorrection(
  { database, clock }: Dependencies,
  actor: User,
  id: string,
  { wardNo, category }: CorrectionRequest,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const complaint = await lockComplaintRow(transaction, id);
    // A correction would rewrite whether a finished complaint was on time, and in which ward.
    if (complaint.resolvedAt) throw new RequestError('complaintNotOpen', `Complaint is not open: id=${id}`);

    const corrections: PlannedCorrection[] = [];
    if (wardNo !== undefined && wardNo !== complaint.wardNo) {
      corrections.push(await planWardCorrection(transaction, complaint, wardNo));
    }
    if (category !== undefined && category !== complaint.category) {
      corrections.push(await planCategoryCorrection(transaction, complaint, category));
    }

    if (corrections.length === 0) return;

    const now = clock.now();
    const columns: PlannedCorrection['columns'] = { updatedAt: now };
    for (const correction of corrections) Object.assign(columns, correction.columns);
    // A second update of the row would lock its owner, and could deadlock with the deletion of that account.
    await transaction.updateTable('complaints').set(columns).where('id', '=', id).execute();
    const commonColumns = { complaintUuid: id, at: now, byUid: actor.uid };
    await transaction
      .insertInto('complaintCorrections')
      .values(corrections.map(({ field, fromValue, toValue }) => ({ ...commonColumns, field, fromValue, toValue })))
      .execute();
    if (columns.wardNo !== undefined || !isOverdue({ ...complaint, ...columns }, now)) {
      await withdrawOverdueEscalation(transaction, id);
    }
  });
}

async function planWardCorrection(
  database: Database,
  complaint: ComplaintRow,
  wardNo: number,
): Promise<PlannedCorrection> {
  const columns = await findAddressInWard(database, complaint, wardNo);
  const isKnownWard = (await selectWardNos(database)).includes(wardNo);
  if (!columns || !isKnownWard) throw createInputError({ wardNo: 'unknownArea' });

  return { field: 'wardNo', fromValue: complaint.address, toValue: columns.address, columns };
}

/** The kind and the due time become what they would be had the citizen chosen the category `code`. */
async function planCategoryCorrection(
  database: Database,
  complaint: ComplaintRow,
  code: string,
): Promise<PlannedCorrection> {
  const category = await findCategory(database, code);
  if (!category || !isCorrectableKind(category.kind) || !isCorrectableKind(complaint.kind)) {
    throw createInputError({ category: 'unknownCategory' });
  }
  const previousCategory = await findCategory(database, complaint.category);
  const columns = {
    category: code,
    kind: category.kind,
    submittedKind: complaint.submittedKind ?? complaint.kind,
    dueAt: getDueAt(category, complaint.createdAt),
  };
  return {
    field: 'category',
    fromValue: previousCategory?.name ?? complaint.category,
    toValue: category.name,
    columns,
  };
}
