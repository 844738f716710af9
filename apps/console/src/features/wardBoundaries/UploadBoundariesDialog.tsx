import { MAX_IMPORT_MEGABYTES, previewWardBoundaries, replaceWardBoundaries } from '@civic/contract';
import { NativeSelect } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useServices } from '../../services';
import { formatQuantity } from '../../ui/formatQuantity';
import { FormDialog } from '../../ui/FormDialog';
import { showConfirmation } from '../../ui/showConfirmation';
import { FileField, type SelectedFile } from '../../ui/upload/FileField';
import { PreviewPlaceholder } from '../../ui/upload/PreviewPlaceholder';
import { usePreviewQuery } from '../../ui/upload/usePreviewQuery';
import { AreaCheck } from './AreaCheck';
import { WardMap } from './WardMap';

interface UploadBoundariesDialogProps {
  currentWardCount: number;
  /** Called when the boundaries may have changed. */
  onUploaded: () => unknown;
  onClose: () => void;
}

export function UploadBoundariesDialog(props: UploadBoundariesDialogProps): ReactElement {
  const { currentWardCount, onUploaded, onClose } = props;
  const { connection } = useServices();
  const [file, setFile] = useState<SelectedFile>();
  const [choices, setChoices] = useState<{ wardProperty?: string }>({});
  const previewQuery = usePreviewQuery(file, choices, (previewConnection, content) =>
    previewWardBoundaries(previewConnection, { file: content, ...choices }),
  );
  const preview = previewQuery.data;
  const wards = preview?.wards ?? [];
  const wardProperty = choices.wardProperty ?? preview?.wardProperty ?? '';
  const canSave = wards.length > 0 && !previewQuery.isFetching;
  const mutation = useMutation({
    mutationFn: (content: Blob) => replaceWardBoundaries(connection, { file: content, wardProperty }),
    onSuccess: showResult,
    onSettled: () => void onUploaded(),
  });

  function selectFile(selectedFile: SelectedFile): void {
    setFile(selectedFile);
    setChoices({});
    mutation.reset();
  }

  function showResult({ wardCount }: { wardCount: number }): void {
    showConfirmation(`Boundaries of ${formatQuantity(wardCount, 'ward')} saved.`);
    onClose();
  }

  function getStatus(): string {
    if (previewQuery.isFetching) return 'Checking the file…';
    if (!preview) return file ? 'Nothing was saved.' : 'Choose a file to see a preview.';
    if (!canSave) return 'Choose the property with the ward number.';
    return currentWardCount > 0
      ? `This replaces the ${formatQuantity(currentWardCount, 'ward')} in use.`
      : 'Nothing is saved yet.';
  }

  return (
    <FormDialog
      title="Upload ward boundaries"
      subtitle="They decide the ward of new complaints. Existing complaints keep theirs."
      size={820}
      status={getStatus()}
      submitLabel={
        wards.length > 0
          ? `${currentWardCount > 0 ? 'Replace with' : 'Save'} ${formatQuantity(wards.length, 'ward')}`
          : 'Save'
      }
      canSubmit={canSave}
      mutation={mutation}
      onSubmit={() => file && mutation.mutate(file.content)}
      onClose={onClose}
    >
      <FileField
        accept=".geojson,.json"
        hint={`GeoJSON with the polygons of every ward, up to ${MAX_IMPORT_MEGABYTES} MB`}
        isDisabled={mutation.isPending}
        value={file}
        onChange={selectFile}
      />
      {file && !preview && <PreviewPlaceholder query={previewQuery} />}
      {preview && (
        <NativeSelect
          label="Property with the ward number"
          size="md"
          data={[
            { value: '', label: 'Choose a property', disabled: true },
            ...preview.properties.map(({ name, samples }) => ({
              value: name,
              label: `${name} (${samples.join(', ') || 'empty'})`,
            })),
          ]}
          disabled={mutation.isPending}
          value={wardProperty}
          error={preview.propertyError}
          onChange={(event) => setChoices({ wardProperty: event.target.value })}
        />
      )}
      {wards.length > 0 && (
        <>
          <AreaCheck wards={wards} />
          <WardMap wards={wards} />
        </>
      )}
    </FormDialog>
  );
}
