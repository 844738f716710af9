import { type Contact, getTeluguDepartmentNames, type Language } from '@civic/contract/phone';
import { getLocalText } from '../city/cityLabels';
import { normalizeSearchText } from '../city/searchText';

/** The list mounts a whole card at once. */
const MAX_CARD_CONTACT_COUNT = 10;

/** The contacts of one card: a department, or a part of a large one. */
export interface ContactGroup {
  id: string;
  /** The department's name, in its first group only. */
  title: string | undefined;
  contacts: Contact[];
}

/** Gives every contact the Telugu name of its department, which officials may have entered for only some of them. */
export function completeDepartmentNames(contacts: readonly Contact[]): Contact[] {
  const teluguNames = getTeluguDepartmentNames(contacts);
  return contacts.map((contact) => ({ ...contact, departmentTelugu: teluguNames.get(contact.department) }));
}

/** Returns the contacts that contain every word of `searchText`, in any order, any field and either language. */
export function searchContacts(contacts: readonly Contact[], searchText: string): Contact[] {
  const searchTerms = normalizeSearchText(searchText).split(/\s+/);
  return contacts.filter(({ department, departmentTelugu, designation, designationTelugu, phone, email }) => {
    const texts = [department, departmentTelugu, designation, designationTelugu, getDialString(phone), email];
    const contactText = normalizeSearchText(texts.join(' '));
    return searchTerms.every((term) => contactText.includes(term));
  });
}

/** Keeps the order of `contacts`, which the city has chosen. */
export function groupByDepartment(contacts: readonly Contact[], language: Language): ContactGroup[] {
  const groups: ContactGroup[] = [];
  for (const name of new Set(contacts.map(({ department }) => department))) {
    const departmentContacts = contacts.filter(({ department }) => department === name);
    const title = getLocalText(name, departmentContacts[0]?.departmentTelugu, language);
    for (let offset = 0; offset < departmentContacts.length; offset += MAX_CARD_CONTACT_COUNT) {
      groups.push({
        id: `${offset} ${name}`,
        title: offset === 0 ? title : undefined,
        contacts: departmentContacts.slice(offset, offset + MAX_CARD_CONTACT_COUNT),
      });
    }
  }
  return groups;
}

/** Removes the separators that a tel: URL cannot hold. */
export function getDialString(phone: string): string {
  return phone.replace(/[^\d+]/g, '');
}

/** Encodes `email`, so that it cannot add recipients or headers. */
export function buildMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
