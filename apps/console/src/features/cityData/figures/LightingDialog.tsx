import { getCityFigures, type LightingInput, lightingInputSchema, saveLightingFigures } from '@civic/contract';
import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { useServices } from '../../../services';
import { formatCount } from '../../../ui/formatQuantity';
import { showConfirmation } from '../../../ui/showConfirmation';
import { TextField } from '../../../ui/TextField';
import { EditDialog } from '../form/EditDialog';
import { useEditForm } from '../form/useEditForm';

interface LightingDialogProps {
  counts: LightingInput | null;
  onClose: () => void;
}

function formatOptionalCount(count: number | undefined): string {
  return count === undefined ? '' : formatCount(count);
}

export function LightingDialog({ counts, onClose }: LightingDialogProps): ReactElement {
  const { connection } = useServices();
  const { form, editState } = useEditForm({
    schema: lightingInputSchema,
    initialData: counts,
    getFormValues: (data) => ({
      working: formatOptionalCount(data?.working),
      faulty: formatOptionalCount(data?.faulty),
    }),
    describeData: (data) => [
      `Working: ${formatOptionalCount(data?.working)}`,
      `Faulty: ${formatOptionalCount(data?.faulty)}`,
    ],
    saveData: (input, previousCounts) => saveLightingFigures(connection, { ...input, previousCounts }),
    fetchLatestData: async () => (await getCityFigures(connection)).streetLighting,
    onSaved() {
      showConfirmation('Street lighting saved.');
      onClose();
    },
  });

  return (
    <EditDialog
      {...editState}
      title="Street lighting"
      subtitle="The number of lights in the whole city."
      onClose={onClose}
    >
      <SimpleGrid cols={2} spacing="lg">
        <TextField control={form.control} name="working" label="Working" inputMode="numeric" data-autofocus />
        <TextField control={form.control} name="faulty" label="Faulty" inputMode="numeric" />
      </SimpleGrid>
    </EditDialog>
  );
}
