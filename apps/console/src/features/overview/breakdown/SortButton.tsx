import { UnstyledButton } from '@mantine/core';
import { ArrowDownIcon, ArrowUpIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { type OverviewFilters, useOverviewFilters } from '../overviewFilters';
import classes from './Breakdown.module.css';

export function SortButton({ column, label }: { column: OverviewFilters['sort']; label: string }): ReactElement {
  const { filters, changeFilters } = useOverviewFilters();
  const isSorted = filters.sort === column;
  const isNextAscending = isSorted ? filters.order === 'descending' : column === 'name';
  const OrderIcon = filters.order === 'ascending' ? ArrowUpIcon : ArrowDownIcon;

  return (
    <UnstyledButton
      className={classes.sortButton}
      aria-label={isSorted ? `${label}, sorted ${filters.order}` : label}
      data-sorted={isSorted}
      onClick={() => changeFilters({ sort: column, order: isNextAscending ? 'ascending' : 'descending' })}
    >
      {label}
      {isSorted && <OrderIcon size={14} weight="bold" />}
    </UnstyledButton>
  );
}
