import {
  formatRevenueMonth,
  formatRupees,
  getCityFigures,
  isFutureMonth,
  type RevenueInput,
  revenueInputSchema,
  saveRevenueFigure,
} from '@civic/contract';
import { NativeSelect } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useServices } from '../../../services';
import { getFieldErrorMessage } from '../../../ui/errorMessages';
import { showConfirmation } from '../../../ui/showConfirmation';
import { TextField } from '../../../ui/TextField';
import { EditDialog } from '../form/EditDialog';
import { useEditForm } from '../form/useEditForm';
import { formatLargeAmount } from './formatLargeAmount';

const OFFERED_MONTH_COUNT = 60;

interface RevenueDialogProps {
  /** Null for a new month. */
  figure: RevenueInput | null;
  enteredMonths: string[];
  onClose: () => void;
}

export function RevenueDialog({ figure, enteredMonths, onClose }: RevenueDialogProps): ReactElement {
  const { connection, clock } = useServices();
  // A month that someone else enters meanwhile must stay selectable.
  const [offeredMonths] = useState(() =>
    listRecentMonths(clock.now()).filter((month) => !enteredMonths.includes(month)),
  );
  const { form, editState } = useEditForm({
    schema: revenueInputSchema,
    initialData: figure,
    getFormValues: (data) => ({ month: (data ?? figure)?.month ?? '', amount: data ? formatRupees(data.amount) : '' }),
    describeData: (data) => [`Revenue: ${data ? formatRupees(data.amount) : 'Removed'}`],
    saveData: (input, baseFigure) =>
      saveRevenueFigure(connection, {
        ...input,
        previousAmount: baseFigure?.month === input.month ? baseFigure.amount : null,
      }),
    fetchLatestData: async (input) =>
      (await getCityFigures(connection)).revenue.find(({ month }) => month === input.month) ?? null,
    onSaved() {
      showConfirmation('Revenue saved.');
      onClose();
    },
  });
  const amount = revenueInputSchema.shape.amount.safeParse(useWatch({ control: form.control, name: 'amount' })).data;

  return (
    <EditDialog
      {...editState}
      title={figure ? `Edit ${formatRevenueMonth(figure.month)}` : 'Add month'}
      subtitle="The revenue that the city collected in the month."
      onClose={onClose}
    >
      {!figure && (
        <NativeSelect
          {...form.register('month')}
          label="Month"
          size="md"
          data-autofocus
          data={[
            { value: '', label: 'Choose a month' },
            ...offeredMonths.map((month) => ({ value: month, label: formatRevenueMonth(month) })),
          ]}
          error={getFieldErrorMessage(form.formState.errors.month, 'Choose a month.')}
        />
      )}
      <TextField
        control={form.control}
        name="amount"
        label="Amount"
        description={describeAmount(amount)}
        data-autofocus
      />
    </EditDialog>
  );
}

/** Newest first. The city's month can be one ahead of the UTC month. */
function listRecentMonths(now: Date): string[] {
  return Array.from({ length: OFFERED_MONTH_COUNT }, (_, index) =>
    new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1 - index)).toISOString().slice(0, 'YYYY-MM'.length),
  ).filter((month) => !isFutureMonth(month, now));
}

/** Repeats what was read, so that a missing zero shows before it is saved. */
function describeAmount(amount: number | undefined): string {
  if (amount === undefined) return 'In rupees, like 48,20,00,000 or 48.2 crore.';
  return [formatRupees(amount), formatLargeAmount(amount)].filter(Boolean).join(' · ');
}
