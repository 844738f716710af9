import { UnstyledButton } from '@mantine/core';
import { ArrowDownIcon, ArrowUpIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { type OverviewOptions, useOverviewOptions } from '../overviewOptions';
import classes from './Breakdown.module.css';

export function SortButton({ column, label }: { column: OverviewOptions['sort']; label: string }): ReactElement {
  const { options, setOptions } = useOverviewOptions();
  const isSorted = options.sort === column;
  const isNextAscending = isSorted ? options.order === 'descending' : column === 'name';
  const OrderIcon = options.order === 'ascending' ? ArrowUpIcon : ArrowDownIcon;

  return (
    <UnstyledButton
      className={classes.sortButton}
      aria-label={isSorted ? `${label}, sorted ${options.order}` : label}
      data-sorted={isSorted}
      onClick={() => setOptions({ sort: column, order: isNextAscending ? 'ascending' : 'descending' })}
    >
      {label}
      {isSorted && <OrderIcon size={14} weight="bold" />}
    </UnstyledButton>
  );
}
