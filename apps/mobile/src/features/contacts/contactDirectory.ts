import { type Contact, convertTeluguDigits, normalizeText } from '@civic/contract';

export interface Department {
  /** The department's name. */
  id: string;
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
export function groupByDepartment(contacts: readonly Contact[]): Department[] {
  const names = new Set(contacts.map(({ department }) => department));
  return [...names].map((name) => ({ id: name, contacts: contacts.filter(({ department }) => department === name) }));
}

/** Removes the separators that a tel: URL cannot hold. */
export function getDialString(phone: string): string {
  return phone.replace(/[^\d+]/g, '');
}

/** Encodes `email`, so that it cannot add recipients or headers. */
export function buildMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
