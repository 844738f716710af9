import { type ContactInput, type ContactRecord, contactResource } from '@civic/contract';
import { AddressBookIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { RecordListPage } from '../list/RecordListPage';
import type { RecordType } from '../recordType';
import { ContactDialog } from './ContactDialog';

const CONTACT_TYPE: RecordType<ContactRecord, ContactInput> = {
  resource: contactResource,
  pagePath: '/contacts',
  importDataset: 'contacts',
  icon: AddressBookIcon,
  noun: 'contact',
  pluralNoun: 'contacts',
  purpose: 'Residents call or email contacts from the app’s directory.',
  deactivationEffect: 'Residents will no longer see it in the app’s directory.',
  searchLabel: 'Search contacts',
  title: { label: 'Designation', format: ({ designation }) => designation },
  subtitle: { label: 'Designation in Telugu', format: ({ designationTelugu }) => designationTelugu },
  properties: [
    { label: 'Department', column: 'primary', format: ({ department }) => department },
    { label: 'Department in Telugu', format: ({ departmentTelugu }) => departmentTelugu },
    { label: 'Phone', column: 'secondary', format: ({ phone }) => phone },
    { label: 'Email', column: 'secondary', format: ({ email }) => email },
  ],
  dialog: ContactDialog,
};

export function ContactsPage(): ReactElement {
  return <RecordListPage title="Contacts" recordType={CONTACT_TYPE} />;
}
