import { type ContactInput, type ContactRecord, contactResource, uuidSchema } from '@civic/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { checkUniqueness } from '../checkUniqueness';
import { buildSameTextCondition, buildSearchCondition, buildStatusCondition, buildVersionColumn } from '../expressions';
import type { RecordStore } from '../recordStore';
import { unifySpelling } from '../spelling';

const SEARCH_COLUMNS = sql`
  department, department_telugu, designation, designation_telugu, email, phone, translate(phone, ' ().-', '')
`;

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

  async checkFields(transaction, { department, designation, phone, email }, record) {
    const query = transaction
      .selectFrom('contacts')
      .select('id')
      .where(buildSameTextCondition({ department, designation, phone, email }));
    return { designation: checkUniqueness(await query.execute(), record) };
  },

  async insert(transaction, input) {
    const contact = await resolveDepartment(transaction, null, input);
    return transaction.insertInto('contacts').values(contact).returning('id').executeTakeFirstOrThrow();
  },
  async update(transaction, id, input) {
    const contact = await resolveDepartment(transaction, id, input);
    await shareDepartmentTeluguEdit(transaction, id, contact);
    await updateContact(transaction, id, contact);
  },
  updateActivation: updateContact,
  getAuditSubject: ({ designation, department }) => ({ dataset: 'contacts', name: `${designation}, ${department}` }),
};

async function resolveDepartment(transaction: Database, id: string | null, input: ContactInput): Promise<ContactInput> {
  const groupName = { tableName: 'contacts', columnName: 'department', id, text: input.department } as const;
  return { ...input, department: await unifySpelling(transaction, groupName) };
}

/** A department has one heading in the app, so an edit of its Telugu name applies to all of its contacts. */
async function shareDepartmentTeluguEdit(
  transaction: Database,
  id: string,
  { department, departmentTelugu }: ContactInput,
): Promise<void> {
  const storedContact = await transaction
    .selectFrom('contacts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const isEdited = departmentTelugu !== undefined && departmentTelugu !== storedContact.departmentTelugu;
  if (!isEdited || department !== storedContact.department) return;
  await transaction.updateTable('contacts').set({ departmentTelugu }).where('department', '=', department).execute();
}

function updateContact(
  transaction: Database,
  id: string,
  columns: ContactInput | { active: boolean },
): Promise<unknown> {
  return transaction.updateTable('contacts').set(columns).where('id', '=', id).execute();
}
