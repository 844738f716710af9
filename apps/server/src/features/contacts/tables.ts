import type { Contact } from '@civic/contract';
import type { Generated } from 'kysely';

export interface ContactTables {
  contacts: Pick<Contact, 'department' | 'designation' | 'phone' | 'email'> & {
    id: Generated<string>;
    departmentTelugu: Generated<string>;
    designationTelugu: Generated<string>;
    sortOrder: Generated<number>;
    active: Generated<boolean>;
  };
}
