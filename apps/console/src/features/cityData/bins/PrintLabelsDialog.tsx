import { type BinRecord, type CityFilters, hasPermission, MAX_CITY_PAGE_SIZE } from '@civic/contract';
import { Button, Group, List, Skeleton, Stack, Text } from '@mantine/core';
import { PrinterIcon, SirenIcon, TrashIcon } from '@phosphor-icons/react';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Dialog } from '../../../ui/Dialog';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import { formatQuantity } from '../../../ui/formatQuantity';
import { Notice } from '../../../ui/Notice';
import { useOfficial } from '../../session/officialContext';
import { LABELS_PER_SHEET, LabelSheets } from './LabelSheets';
import { useLabelBatchQuery } from './queries';

export type LabelSource = { bins: BinRecord[] } | { filters: CityFilters };

export function PrintLabelsDialog({ source, onClose }: { source: LabelSource; onClose: () => void }): ReactElement {
  const subtitle = 'bins' in source ? 'For the bins that you chose.' : 'For every active bin that matches the filters.';
  return (
    <Dialog title="Print bin labels" subtitle={subtitle} size={680} onClose={onClose}>
      {'bins' in source ? <PrintJob bins={source.bins} /> : <BatchedPrintJob filters={source.filters} />}
    </Dialog>
  );
}

/** A browser cannot lay out thousands of pages, so a long list is printed one batch at a time. */
function BatchedPrintJob({ filters }: { filters: CityFilters }): ReactElement {
  const [cursors, setCursors] = useState<string[]>([]);
  const query = useLabelBatchQuery({
    ...filters,
    status: 'active',
    cursor: cursors.at(-1),
    pageSize: MAX_CITY_PAGE_SIZE,
  });

  if (query.isPending) return <Skeleton role="status" aria-label="Loading labels" height={450} />;
  if (!query.data) return <ErrorState title="Can't load the labels" error={query.error} onRetry={query.refetch} />;
  const { items, nextCursor, totalCount } = query.data;
  if (items.length === 0 || filters.status === 'inactive') {
    return <EmptyState icon={TrashIcon} title="No labels to print" message="The list has no active bin." />;
  }

  const batchCount = Math.ceil(totalCount / MAX_CITY_PAGE_SIZE);
  return (
    <PrintJob bins={items}>
      {batchCount > 1 && (
        <>
          <Text fw={600}>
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
    </PrintJob>
  );
}

function PrintJob({ bins, children }: { bins: BinRecord[]; children?: ReactNode }): ReactElement {
  const sheetCount = Math.ceil(bins.length / LABELS_PER_SHEET);
  const isSosOperator = hasPermission(useOfficial(), 'handleSos');

  return (
    <Group align="stretch" gap="xl" wrap="nowrap">
      <LabelSheets bins={bins} />
      <Stack flex={1} gap="sm">
        <Text size="lg" fw={600}>
          {formatQuantity(bins.length, 'label')} on {formatQuantity(sheetCount, 'sheet')}
        </Text>
        <List spacing="xs" c="dimmed" flex={1}>
          <List.Item>Use A4 paper, or weatherproof sticker sheets with 8 labels of 99.1 × 67.7 mm.</List.Item>
          <List.Item>Print at 100% scale, without margins.</List.Item>
          <List.Item>A bin’s code never changes, so its older labels keep working.</List.Item>
        </List>
        {/* A browser pauses the page's scripts while its print window is open. */}
        {isSosOperator && (
          <Notice tone="warning" icon={SirenIcon} title="This tab sounds no new SOS until you close the print window" />
        )}
        {children}
        <Button data-autofocus autoFocus leftSection={<PrinterIcon weight="bold" />} onClick={() => window.print()}>
          Print
        </Button>
      </Stack>
    </Group>
  );
}
