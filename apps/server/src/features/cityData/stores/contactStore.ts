import { type ContactInput, type ContactRecord, contactResource, uuidSchema } from '@civic/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { checkUniqueness } from '../checkUniqueness';
import { buildSameTextCondition, buildSearchCondition, buildStatusCondition, buildVersionColumn } from '../expressions';
import type { RecordStore } from '../recordStore';

const SEARCH_COLUMNS = sql`department, designation, email, phone, translate(phone, ' ().-', '')`;

export const contactStore: RecordStore<ContactRecord, ContactInput> = {
  resource: contactResource,
  idSchema: uuidSchema,
  sortKey: sql`lower(department), sort_order, id`,

  buildQuery: ({ database }, { search, status }) =>
    database
      .selectFrom('contacts')
      .selectAll()
      .select(buildVersionColumn('contacts'))
      .where(buildStatusCondition(status))
      .where(buildSearchCondition(SEARCH_COLUMNS, search)),

  async checkFields(transaction, input, record) {
    const query = transaction.selectFrom('contacts').select('id').where(buildSameTextCondition(input));
    return { designation: checkUniqueness(await query.execute(), record) };
  },

  insert: (transaction, input) =>
    transaction.insertInto('contacts').values(input).returning('id').executeTakeFirstOrThrow(),
  update: updateContact,
  updateActivation: updateContact,
  getAuditSubject: ({ designation, department }) => ({ dataset: 'contacts', name: `${designation}, ${department}` }),
};

function updateContact(
  transaction: Database,
  id: string,
  columns: ContactInput | { active: boolean },
): Promise<unknown> {
  return transaction.updateTable('contacts').set(columns).where('id', '=', id).execute();
}
