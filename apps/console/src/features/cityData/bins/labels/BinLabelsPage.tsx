import { MAX_CITY_PAGE_SIZE } from '@civic/contract';
import { Button, Group, List, Skeleton, Text, Title } from '@mantine/core';
import { PrinterIcon, TrashIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../../../ui/EmptyState';
import { ErrorState } from '../../../../ui/ErrorState';
import { formatQuantity } from '../../../../ui/formatQuantity';
import { PageTitle } from '../../../../ui/PageTitle';
import { StaleDataNotice } from '../../../../ui/StaleDataNotice';
import { CityLogo } from '../../../city/CityLogo';
import classes from './BinLabelsPage.module.css';
import { countSheets, LabelSheets } from './LabelSheets';
import { useLabelSource } from './labelSource';
import { useLabelBatchQuery } from './useLabelBatchQuery';

/** A browser cannot lay out thousands of pages, so a long list is printed one batch at a time. */
export function BinLabelsPage(): ReactElement {
  const source = useLabelSource();
  const [cursors, setCursors] = useState<string[]>([]);
  const query = useLabelBatchQuery(source, cursors.at(-1));
  const { items: bins = [], nextCursor, totalCount = 0 } = query.data ?? {};
  const batchCount = Math.ceil(totalCount / MAX_CITY_PAGE_SIZE);

  return (
    <main className={classes.page}>
      <PageTitle title="Bin labels" />
      <div className={classes.controls}>
        <div className={classes.logo}>
          <CityLogo />
        </div>
        <div>
          <Title order={1}>Bin labels</Title>
          <Text c="dimmed">
            {'binIds' in source ? 'For the bins that you chose.' : 'For every active bin that matches the filters.'}
          </Text>
        </div>
        {query.isRefetchError && <StaleDataNotice query={query} />}
        {bins.length > 0 && <PrintControls labelCount={bins.length} />}
        {batchCount > 1 && (
          <>
            <Text fw={600} mt="auto">
              Batch {cursors.length + 1} of {batchCount}, of {formatQuantity(totalCount, 'label')} in all
            </Text>
            <Group grow gap="sm">
              <Button variant="light" disabled={cursors.length === 0} onClick={() => setCursors(cursors.slice(0, -1))}>
                Previous
              </Button>
              <Button
                variant="light"
                disabled={!nextCursor}
                onClick={() => nextCursor && setCursors([...cursors, nextCursor])}
              >
                Next batch
              </Button>
            </Group>
          </>
        )}
      </div>
      <div className={classes.sheets}>
        {query.isPending && <Skeleton role="status" aria-label="Loading labels" className={classes.skeleton} />}
        {query.isLoadingError && (
          <ErrorState title="Can't load the labels" error={query.error} onRetry={query.refetch} />
        )}
        {query.data?.items.length === 0 && (
          <EmptyState
            icon={TrashIcon}
            title="No labels to print"
            message="The list has no active bin. Close this tab and choose other bins."
          />
        )}
        <LabelSheets bins={bins} />
      </div>
    </main>
  );
}

function PrintControls({ labelCount }: { labelCount: number }): ReactElement {
  return (
    <>
      <Text size="lg" fw={600}>
        {formatQuantity(labelCount, 'label')} on {formatQuantity(countSheets(labelCount), 'sheet')}
      </Text>
      <List spacing="xs" c="dimmed">
        <List.Item>Use A4 paper, or weatherproof sticker sheets with 8 labels of 99.1 × 67.7 mm.</List.Item>
        <List.Item>Print at 100% scale, without margins.</List.Item>
        <List.Item>A bin’s code never changes, so its older labels keep working.</List.Item>
      </List>
      <Button autoFocus flex="none" leftSection={<PrinterIcon weight="bold" />} onClick={() => window.print()}>
        Print
      </Button>
    </>
  );
}
