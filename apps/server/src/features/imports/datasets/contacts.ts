import { type Contact, contactInputSchema } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import type { Dependencies } from '../../../dependencies';
import { activeCellSchema, createCellSchema } from '../cells/cellSchema';
import { restoreDigits } from '../cells/numbers';
import { getFieldProblems, type Importer, joinKey } from '../rows/importer';
import { upsertRecords } from './upsertRecords';

type StoredContact = Contact & { active: boolean };
type ImportedContact = Partial<StoredContact> & Pick<StoredContact, 'department' | 'designation'>;

const rowSchema = z.object({
  ...contactInputSchema.shape,
  phone: createCellSchema(restoreDigits).transform(restorePhonePrefix).pipe(contactInputSchema.shape.phone).optional(),
  email: contactInputSchema.shape.email.optional(),
  active: activeCellSchema,
});

/** A number cell drops the + of +91 and the 0 of the city's area code 0891, and neither number dials without it. */
function restorePhonePrefix(phone: string): string {
  if (/^91\d{10}$/.test(phone)) return `+${phone}`;
  return /^891\d{7}$/.test(phone) ? `0${phone}` : phone;
}

export async function createContactImporter({
  database,
}: Dependencies): Promise<Importer<ImportedContact, StoredContact>> {
  return {
    rowSchema,
    storedRecords: await database
      .selectFrom('contacts')
      .select(['id', 'department', 'designation', 'phone', 'email', 'active'])
      .orderBy('active')
      .orderBy('id')
      .execute(),
    // A department can have several officials with one designation.
    getKey: ({ department, designation, phone = '', email = '' }) =>
      joinKey(department, designation, phone.replace(/\D/g, '').slice(-10) || email),
    keyDescription: { fieldName: 'designation', text: 'department, designation and phone' },
    getPartialKey: ({ department, designation }) => joinKey(department, designation),
    buildRecord: (row, storedContact) => ({
      id: randomUUID(),
      phone: '',
      email: '',
      active: true,
      ...storedContact,
      ...row,
    }),
    checkRecord: (contact) => getFieldProblems(contactInputSchema.safeParse(contact).error),
    saveRecords: (contacts) => upsertRecords(database, 'contacts', contacts),
  };
}
