import { getPositionError, type PoiInput, type PoiRecord, poiResource, uuidSchema } from '@civic/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { selectAreas } from '../../city/queries';
import { AVERAGE_RATING, buildRecentFeedbackQuery, RATING_COUNT } from '../../toilets/queries';
import { checkUniqueness } from '../checkUniqueness';
import { buildSameTextCondition, buildSearchCondition, buildStatusCondition, buildVersionColumn } from '../expressions';
import type { RecordStore } from '../recordStore';

export const poiStore: RecordStore<PoiRecord, PoiInput> = {
  resource: poiResource,
  idSchema: uuidSchema,
  sortKey: sql`lower(name), id`,

  buildQuery(dependencies, { search, status, kind }) {
    const feedback = buildRecentFeedbackQuery(dependencies).where('toiletId', '=', sql.ref<string>('pois.id'));
    const query = dependencies.database
      .selectFrom('pois')
      .selectAll()
      .select([
        buildVersionColumn('pois'),
        feedback.select(AVERAGE_RATING).as('averageRating'),
        feedback.select(RATING_COUNT).$asScalar().as('ratingCount'),
      ])
      .where(buildStatusCondition(status))
      .where(buildSearchCondition(sql`name, name_telugu, details, details_telugu`, search));
    return kind ? query.where('kind', '=', kind) : query;
  },

  async checkFields(transaction, { kind, name, lat, lng }, record) {
    const equalPois = await transaction
      .selectFrom('pois')
      .select('id')
      .where((eb) => eb.and({ kind, lat, lng }))
      .where(buildSameTextCondition({ name }))
      .execute();
    return {
      kind: record && record.kind !== kind && 'immutable',
      name: checkUniqueness(equalPois, record),
      position: getPositionError(await selectAreas(transaction), { lat, lng }),
    };
  },

  insert: (transaction, input) =>
    transaction.insertInto('pois').values(input).returning('id').executeTakeFirstOrThrow(),
  update: updatePoi,
  updateActivation: updatePoi,
  getAuditSubject: ({ kind, name }) => ({ dataset: kind, name }),
};

function updatePoi(transaction: Database, id: string, columns: PoiInput | { active: boolean }): Promise<unknown> {
  return transaction.updateTable('pois').set(columns).where('id', '=', id).execute();
}
