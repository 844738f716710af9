import {
  type CategoryInput,
  type CategoryRecord,
  categoryResource,
  createCategoryCode,
  referenceCodeSchema,
} from '@civic/contract';
import { sql } from 'kysely';
import { selectCategories } from '../../city/queries';
import { checkUniqueness } from '../checkUniqueness';
import { buildSameTextCondition, buildSearchCondition, buildVersionColumn } from '../expressions';
import type { RecordStore } from '../recordStore';

export const categoryStore: RecordStore<CategoryRecord, CategoryInput> = {
  resource: categoryResource,
  idSchema: referenceCodeSchema,
  sortKey: sql`lower(name), id`,

  buildQuery: ({ database }, { search }) =>
    database
      .selectFrom('categories')
      .selectAll()
      .select(['code as id', buildVersionColumn('categories')])
      .where(buildSearchCondition(sql`name, name_telugu, department`, search)),

  async checkFields(transaction, { kind, name }, record) {
    const query = transaction.selectFrom('categories').select('code as id').where(buildSameTextCondition({ name }));
    return {
      // A scanned bin has one fixed category, so the app would never offer a second.
      kind: record ? record.kind !== kind && 'immutable' : kind === 'bin' && 'invalid',
      name: checkUniqueness(await query.execute(), record),
    };
  },

  async insert(transaction, input) {
    const existingCodes = new Set((await selectCategories(transaction)).map((category) => category.code));
    const code = createCategoryCode(input.name, existingCodes);
    await transaction
      .insertInto('categories')
      .values({ ...input, code })
      .execute();
    return { id: code };
  },

  update: (transaction, id, input) => transaction.updateTable('categories').set(input).where('code', '=', id).execute(),
  getAuditSubject: ({ name }) => ({ dataset: 'categories', name }),
};
