import {
  type BinInput,
  type BinOfficer,
  type BinRecord,
  binResource,
  createBinQrPayload,
  getBinIdKey,
  getPositionError,
  referenceCodeSchema,
} from '@civic/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { lockActiveOfficial } from '../../accounts/lockActiveOfficial';
import { selectAreas } from '../../city/queries';
import { checkUniqueness } from '../checkUniqueness';
import { buildStatusCondition, buildVersionColumn } from '../expressions';
import type { RecordStore } from '../recordStore';

export const binStore: RecordStore<BinRecord, BinInput> = {
  resource: binResource,
  idSchema: referenceCodeSchema,
  sortKey: sql`id`,

  buildQuery({ database }, { search, status, wardNo, officerUid }) {
    let query = database
      .selectFrom('bins')
      .selectAll()
      .select((eb) => eb.selectFrom('users').select('name').whereRef('uid', '=', 'officerUid').as('officerName'))
      .select(buildVersionColumn('bins'))
      .where(buildStatusCondition(status));
    if (search) query = query.where(sql`strpos(id_key, ${getBinIdKey(search)})`, '>', 0);
    if (wardNo) query = query.where('wardNo', '=', wardNo);
    if (officerUid === 'none') return query.where('officerUid', 'is', null);
    return officerUid ? query.where('officerUid', '=', officerUid) : query;
  },

  async checkFields(transaction, input, record) {
    const { id, officerUid } = input;
    // A typed number that is another bin's payload would report that bin.
    const conflictingPayloads = [createBinQrPayload(id), id, getBinIdKey(id)];
    const equalBins = await transaction
      .selectFrom('bins')
      .select('id')
      .where((eb) => eb('idKey', '=', getBinIdKey(id)).or('qrPayload', 'in', conflictingPayloads))
      .execute();
    return {
      id: record && record.id !== id ? 'immutable' : checkUniqueness(equalBins, record),
      position: getPositionError(await selectAreas(transaction), input),
      officerUid: officerUid !== null && !(await lockActiveOfficial(transaction, officerUid)) && 'unknownOfficer',
    };
  },

  insert: (transaction, input) =>
    transaction
      .insertInto('bins')
      .values({ ...input, qrPayload: createBinQrPayload(input.id) })
      .returning('id')
      .executeTakeFirstOrThrow(),
  update: updateBin,
  updateActivation: updateBin,
  getAuditSubject: ({ id }) => ({ dataset: 'bins', name: id }),
};

function updateBin(transaction: Database, id: string, columns: BinInput | { active: boolean }): Promise<unknown> {
  return transaction.updateTable('bins').set(columns).where('id', '=', id).execute();
}

export function selectBinOfficers(database: Database): Promise<BinOfficer[]> {
  return database
    .selectFrom('users')
    .select(['uid', 'name', 'designation', 'wardNos'])
    .where('role', '=', 'official')
    .where('active', '=', true)
    .orderBy('name')
    .execute();
}
