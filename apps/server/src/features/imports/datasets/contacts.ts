import { buildErrorParams, type Contact, contactInputSchema } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import type { Dependencies } from '../../../dependencies';
import { createSpellingResolver } from '../../cityData/spelling';
import { activeCellSchema, createCellSchema } from '../cells/cellSchema';
import { restoreDigits } from '../cells/numbers';
import { type Importer, joinKey, type PartialMatcher } from '../rows/importer';
import { describePossibleChange } from '../rows/messages';
import { upsertRecords } from './upsertRecords';

type StoredContact = Contact & { active: boolean };
type ImportedContact = Omit<Contact, 'id'> & { active?: boolean };

const phoneCellSchema = createCellSchema(restoreDigits)
  .transform(restorePhonePrefix)
  .pipe(contactInputSchema.shape.phone)
  .optional();

const rowSchema = z
  .object({
    ...contactInputSchema.shape,
    phone: phoneCellSchema,
    mobile: phoneCellSchema,
    email: contactInputSchema.shape.email.default(''),
    active: activeCellSchema,
  })
  .transform(({ phone, mobile, ...fields }) => ({ ...fields, phone: phone ?? mobile ?? '' }))
  .refine(({ phone, email }) => phone !== '' || email !== '', {
    ...buildErrorParams('phoneOrEmailRequired'),
    path: ['phone'],
  });

/** Several officials can have one designation, and share a switchboard or a mailbox. */
const partialMatcher: PartialMatcher<ImportedContact, StoredContact> = {
  getKeys: ({ department, designation, phone, email }) =>
    [getPhoneKey(phone), email].filter((value) => value !== '').map((value) => joinKey(department, designation, value)),
  // The two share a phone or an email, so they conflict only if both also have the other.
  isSameRecord: (row, storedContact) => [row, storedContact].some(({ phone, email }) => phone === '' || email === ''),
  isAmbiguous: (_row, { active }) => active,
  describeAmbiguity: ({ phone, email }) => describePossibleChange(`contact with ${phone} and ${email}`),
};

export async function createContactImporter({
  database,
}: Dependencies): Promise<Importer<ImportedContact, StoredContact>> {
  const storedRecords = await database
    .selectFrom('contacts')
    .select(['id', 'department', 'departmentTelugu', 'designation', 'designationTelugu', 'phone', 'email', 'active'])
    .orderBy('active')
    .orderBy('id')
    .execute();
  const resolveDepartment = createSpellingResolver(storedRecords.map(({ department }) => department));

  return {
    rowSchema,
    storedRecords,
    getKey: ({ department, designation, phone, email }) => joinKey(department, designation, getPhoneKey(phone), email),
    keyDescription: { fieldName: 'designation', text: 'department, designation, phone and email' },
    partialMatcher,
    buildRecord(row, storedContact) {
      const department = resolveDepartment(row.department, storedContact?.department);
      if (!storedContact)
        return { id: randomUUID(), departmentTelugu: '', designationTelugu: '', active: true, ...row, department };
      const phone = mergePhoneNumber(row.phone, storedContact.phone);
      return { ...storedContact, ...row, department, phone, email: row.email || storedContact.email };
    },
    saveRecords: (contacts) => upsertRecords(database, 'contacts', contacts),
  };
}

/** A number cell drops the + of +91 and the 0 of the city's area code 0891, and neither number dials without it. */
function restorePhonePrefix(phone: string): string {
  if (/^91\d{10}$/.test(phone)) return `+${phone}`;
  return /^891\d{7}$/.test(phone) ? `0${phone}` : phone;
}

/** Ignores punctuation and the prefixes +91 and 0. */
function getPhoneKey(phone: string): string {
  return phone.replace(/\D/g, '').slice(-10);
}

/** Keeps `storedPhone` if `importedPhone` is empty, or is what a number cell leaves of it. */
function mergePhoneNumber(importedPhone: string, storedPhone: string): string {
  return storedPhone.replace(/[^\d+]/g, '').endsWith(importedPhone) ? storedPhone : importedPhone;
}
