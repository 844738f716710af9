import { type CategoryInput, type CategoryRecord, categoryResource } from '@civic/contract';
import { TagIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { RecordListPage } from '../list/RecordListPage';
import type { RecordType } from '../recordType';
import { CategoryDialog } from './CategoryDialog';
import { formatDueHours, KIND_LABELS } from './labels';

const CATEGORY_TYPE: RecordType<CategoryRecord, CategoryInput> = {
  resource: categoryResource,
  pagePath: '/settings/categories',
  icon: TagIcon,
  noun: 'category',
  pluralNoun: 'categories',
  purpose: 'Residents choose a category for each complaint.',
  searchLabel: 'Search name or department',
  title: { label: 'Category', format: ({ name }) => name },
  subtitle: { label: 'Name in Telugu', format: ({ nameTelugu }) => nameTelugu },
  properties: [
    { label: 'Form in the app', column: 'secondary', format: ({ kind }) => KIND_LABELS[kind] },
    { label: 'Department', column: 'secondary', format: ({ department }) => department },
    { label: 'Due after', column: 'primary', format: ({ dueHours }) => formatDueHours(dueHours) },
  ],
  dialog: CategoryDialog,
};

export function CategoriesPage(): ReactElement {
  return <RecordListPage recordType={CATEGORY_TYPE} />;
}
