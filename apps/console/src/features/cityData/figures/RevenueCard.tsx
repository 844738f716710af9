import {
  DASHBOARD_REVENUE_MONTH_COUNT,
  deleteRevenueFigure,
  formatRevenueMonth,
  formatRupees,
  type RevenueInput,
} from '@civic/contract';
import { ActionIcon, Button, Group, Progress, Text, Title, VisuallyHidden } from '@mantine/core';
import { CurrencyInrIcon, PencilSimpleIcon, PlusIcon, TrashSimpleIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { DataTable } from '../../../ui/DataTable';
import { EmptyState } from '../../../ui/EmptyState';
import { ImportButton } from '../../imports/ImportButton';
import { useRefreshCityData } from '../queries';
import classes from './CityFigures.module.css';
import { formatLargeAmount } from './formatLargeAmount';
import { RevenueDialog } from './RevenueDialog';

const COLUMNS = [
  { header: 'Month' },
  { header: 'Revenue', className: classes.amount },
  { header: <VisuallyHidden>Share of the highest month</VisuallyHidden>, className: classes.bar },
  { header: <VisuallyHidden>Actions</VisuallyHidden>, className: classes.actions },
];

export function RevenueCard({ figures }: { figures: RevenueInput[] }): ReactElement {
  const refreshCityData = useRefreshCityData();
  const [editDialog, setEditDialog] = useState<{ figure: RevenueInput | null } | null>(null);
  const [monthToRemove, setMonthToRemove] = useState<string | null>(null);
  const figureToRemove = figures.find(({ month }) => month === monthToRemove);
  // A refresh can remove the month, and so its dialog, without a call to onClose.
  if (monthToRemove !== null && !figureToRemove) setMonthToRemove(null);
  const maxAmount = Math.max(1, ...figures.map(({ amount }) => amount));

  return (
    <section aria-label="Revenue" className={classes.card}>
      <Group justify="space-between" wrap="nowrap" p={18} pb="sm">
        <div>
          <Title order={2}>Revenue by month</Title>
          <Text c="dimmed">The app shows the latest {DASHBOARD_REVENUE_MONTH_COUNT} months.</Text>
        </div>
        <Button leftSection={<PlusIcon weight="bold" />} onClick={() => setEditDialog({ figure: null })}>
          Add month
        </Button>
      </Group>
      {figures.length === 0 ? (
        <EmptyState
          icon={CurrencyInrIcon}
          title="No revenue figures yet"
          message="Add a month, or import a spreadsheet."
        >
          <ImportButton dataset="metrics" onImported={refreshCityData} />
        </EmptyState>
      ) : (
        <div className={classes.rows}>
          <DataTable label="Revenue by month" columns={COLUMNS}>
            {figures.toReversed().map((figure) => (
              <RevenueRow
                key={figure.month}
                figure={figure}
                maxAmount={maxAmount}
                onEdit={() => setEditDialog({ figure })}
                onRemove={() => setMonthToRemove(figure.month)}
              />
            ))}
          </DataTable>
        </div>
      )}
      {editDialog && (
        <RevenueDialog
          figure={editDialog.figure}
          enteredMonths={figures.map(({ month }) => month)}
          onClose={() => setEditDialog(null)}
        />
      )}
      {figureToRemove && (
        <ConfirmDialog
          title={`Remove ${formatRevenueMonth(figureToRemove.month)}?`}
          subtitle={formatRupees(figureToRemove.amount)}
          submitLabel="Remove"
          confirmation="Month removed."
          sendChange={(connection) => deleteRevenueFigure(connection, figureToRemove)}
          refreshData={refreshCityData}
          onClose={() => setMonthToRemove(null)}
        >
          The app’s revenue chart will no longer show this month.
        </ConfirmDialog>
      )}
    </section>
  );
}

interface RevenueRowProps {
  figure: RevenueInput;
  maxAmount: number;
  onEdit: () => void;
  onRemove: () => void;
}

function RevenueRow({ figure: { month, amount }, maxAmount, onEdit, onRemove }: RevenueRowProps): ReactElement {
  const monthName = formatRevenueMonth(month);

  return (
    <tr>
      <td>
        <Text fw={600} inherit>
          {monthName}
        </Text>
      </td>
      <td className={classes.amount}>
        {formatRupees(amount)}
        <Text size="sm" c="dimmed">
          {formatLargeAmount(amount)}
        </Text>
      </td>
      <td className={classes.bar}>
        <Progress
          aria-label={monthName}
          size="lg"
          bg="none"
          styles={{ section: { borderRadius: 'inherit' } }}
          value={(100 * amount) / maxAmount}
        />
      </td>
      <td>
        <Group gap="xs" justify="flex-end" wrap="nowrap">
          <ActionIcon aria-label={`Edit ${monthName}`} title="Edit" variant="subtle" size="lg" onClick={onEdit}>
            <PencilSimpleIcon />
          </ActionIcon>
          <ActionIcon aria-label={`Remove ${monthName}`} title="Remove" variant="subtle" size="lg" onClick={onRemove}>
            <TrashSimpleIcon />
          </ActionIcon>
        </Group>
      </td>
    </tr>
  );
}
