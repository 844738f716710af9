import {
  type AreaInput,
  type AreaRecord,
  areaResource,
  createAreaId,
  getPositionError,
  referenceCodeSchema,
} from '@civic/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { selectAreas } from '../../city/queries';
import { checkUniqueness } from '../checkUniqueness';
import { buildSearchCondition, buildVersionColumn } from '../expressions';
import type { RecordStore } from '../recordStore';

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
    await transaction
      .insertInto('areas')
      .values({ ...input, id, locality: await resolveLocality(transaction, id, input) })
      .execute();
    return { id };
  },

  // areas_locality_trigger moves the area's sanitation complaints to the feed of a changed locality.
  async update(transaction, id, input) {
    const locality = await resolveLocality(transaction, id, input);
    await transaction
      .updateTable('areas')
      .set({ ...input, locality })
      .where('id', '=', id)
      .execute();
  },

  getAuditSubject: ({ name }) => ({ dataset: 'areas', name }),
};

/** Returns the spelling that the other areas use. In another letter case `locality` would have a feed of its own. */
async function resolveLocality(transaction: Database, id: string, { locality }: AreaInput): Promise<string> {
  const areas = await selectAreas(transaction);
  if (areas.some((area) => area.locality === locality)) return locality;
  const otherArea = areas.find((area) => area.id !== id && area.locality.toLowerCase() === locality.toLowerCase());
  return otherArea?.locality ?? locality;
}
