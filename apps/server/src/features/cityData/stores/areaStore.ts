import {
  type AreaInput,
  type AreaRecord,
  areaResource,
  createAreaId,
  getPositionError,
  referenceCodeSchema,
} from '@civic/contract';
import { sql } from 'kysely';
import { selectAreas } from '../../city/queries';
import { checkUniqueness } from '../checkUniqueness';
import { buildSearchCondition, buildVersionColumn } from '../expressions';
import type { RecordStore } from '../recordStore';
import { unifySpelling } from '../spelling';

const LOCALITY_COLUMN = { tableName: 'areas', columnName: 'locality' } as const;

export const areaStore: RecordStore<AreaRecord, AreaInput> = {
  resource: areaResource,
  idSchema: referenceCodeSchema,
  sortKey: sql`lower(name), id`,

  buildQuery({ database }, { search, wardNo }) {
    const query = database
      .selectFrom('areas')
      .selectAll()
      .select(buildVersionColumn('areas'))
      .where(buildSearchCondition(sql`name, name_telugu, locality, locality_telugu, postcode`, search));
    return wardNo ? query.where('wardNo', '=', wardNo) : query;
  },

  async checkFields(transaction, input, record) {
    const areas = await selectAreas(transaction);
    const equalAreas = areas.filter(
      ({ name, wardNo }) => wardNo === input.wardNo && name.toLowerCase() === input.name.toLowerCase(),
    );
    return { name: checkUniqueness(equalAreas, record), position: getPositionError(areas, input) };
  },

  async insert(transaction, input) {
    const id = createAreaId(input.name, new Set((await selectAreas(transaction)).map((area) => area.id)));
    const locality = await unifySpelling(transaction, { ...LOCALITY_COLUMN, id, text: input.locality });
    await transaction
      .insertInto('areas')
      .values({ ...input, id, locality })
      .execute();
    return { id };
  },

  // areas_locality_trigger moves the area's sanitation complaints to the feed of a changed locality.
  async update(transaction, id, input) {
    const locality = await unifySpelling(transaction, { ...LOCALITY_COLUMN, id, text: input.locality });
    await transaction
      .updateTable('areas')
      .set({ ...input, locality })
      .where('id', '=', id)
      .execute();
  },

  getAuditSubject: ({ name }) => ({ dataset: 'areas', name }),
};
