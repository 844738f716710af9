import { type Contact, convertTeluguDigits, normalizeText } from '@civic/contract/phone';

/** The list mounts a whole card at once. */
const MAX_CARD_CONTACT_COUNT = 10;

/** The contacts of one card: a department, or a part of a large one. */
export interface ContactGroup {
  id: string;
  /** The department's name, in its first group only. */
  title: string | undefined;
  contacts: Contact[];
}

/** Returns the contacts that contain every word of `searchText`, in any order and any field. */
export function searchContacts(contacts: readonly Contact[], searchText: string): Contact[] {
  const searchTerms = convertTeluguDigits(normalizeText(searchText)).toLowerCase().split(/\s+/);
  return contacts.filter(({ department, designation, phone, email }) => {
    const contactText = normalizeText(`${department} ${designation} ${getDialString(phone)} ${email}`).toLowerCase();
    return searchTerms.every((term) => contactText.includes(term));
  });
}

/** Keeps the order of `contacts`, which the city has chosen. */
export function groupByDepartment(contacts: readonly Contact[]): ContactGroup[] {
  const groups: ContactGroup[] = [];
  for (const name of new Set(contacts.map(({ department }) => department))) {
    const departmentContacts = contacts.filter(({ department }) => department === name);
    for (let offset = 0; offset < departmentContacts.length; offset += MAX_CARD_CONTACT_COUNT) {
      groups.push({
        id: `${offset} ${name}`,
        title: offset === 0 ? name : undefined,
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
