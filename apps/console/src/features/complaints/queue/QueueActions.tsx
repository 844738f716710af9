import { COMPLAINT_EXPORT_PATH, hasPermission } from '@civic/contract';
import { Button } from '@mantine/core';
import { DownloadSimpleIcon, ListBulletsIcon, MapTrifoldIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { SearchField } from '../../../ui/SearchField';
import { formatUrlFilters } from '../../../ui/useUrlFilters';
import { useOfficial } from '../../session/officialContext';
import classes from './QueueActions.module.css';
import { getEffectiveFilters, useQueueFilters } from './queueFilters';

const BUTTON_CLASSES = { root: classes.button, section: classes.icon, label: classes.label };

/** The controls beside the page's title. */
export function QueueActions(): ReactElement {
  const official = useOfficial();
  const { filters, layout, changeFilters } = useQueueFilters();
  const isMap = layout === 'map';

  return (
    <>
      <SearchField
        label="Search ID, mobile or text"
        placeholder="ID, mobile or text"
        value={filters.search}
        onChange={(search) => changeFilters({ search })}
      />
      <Button
        variant="light"
        aria-label={isMap ? 'Show list' : 'Show map'}
        classNames={BUTTON_CLASSES}
        leftSection={isMap ? <ListBulletsIcon weight="bold" /> : <MapTrifoldIcon weight="bold" />}
        onClick={() => changeFilters({ layout: isMap ? undefined : 'map' })}
      >
        {isMap ? 'List' : 'Map'}
      </Button>
      {hasPermission(official, 'assignComplaints') && (
        <Button
          component="a"
          download
          href={`${COMPLAINT_EXPORT_PATH}?${formatUrlFilters(getEffectiveFilters(filters))}`}
          variant="light"
          aria-label="Export as CSV"
          classNames={BUTTON_CLASSES}
          leftSection={<DownloadSimpleIcon weight="bold" />}
        >
          Export
        </Button>
      )}
    </>
  );
}
