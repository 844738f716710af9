import type { Contact } from '@civic/contract';
import type { Generated } from 'kysely';

export interface ContactTables {
  contacts: Omit<Contact, 'id'> & { id: Generated<string>; sortOrder: Generated<number>; active: Generated<boolean> };
}
