import { MAX_IMPORT_MEGABYTES, previewWardBoundaries, replaceWardBoundaries } from '@civic/contract';
import { NativeSelect } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { formatQuantity } from '../../ui/formatQuantity';
import { showConfirmation } from '../../ui/showConfirmation';
import { FileField, type SelectedFile } from '../imports/upload/FileField';
import { PreviewPlaceholder } from '../imports/upload/PreviewPlaceholder';
import { UploadDialog } from '../imports/upload/UploadDialog';
import { usePreviewQuery } from '../imports/upload/usePreviewQuery';
import { AreaCheck } from './AreaCheck';
import { useBoundariesMutation } from './useBoundariesMutation';
import { WardMap } from './WardMap';

interface UploadBoundariesDialogProps {
  currentWardCount: number;
  onClose: () => void;
}

export function UploadBoundariesDialog({ currentWardCount, onClose }: UploadBoundariesDialogProps): ReactElement {
  const [file, setFile] = useState<SelectedFile>();
  const [choices, setChoices] = useState<{ wardProperty?: string }>({});
  const previewQuery = usePreviewQuery(file, choices, (connection, content) =>
    previewWardBoundaries(connection, { file: content, ...choices }),
  );
  const mutation = useBoundariesMutation(replaceWardBoundaries);
  const preview = previewQuery.data;
  const wards = preview?.wards ?? [];
  const wardProperty = choices.wardProperty ?? preview?.wardProperty ?? '';
  const canSave = wards.length > 0 && !previewQuery.isFetching;

  function selectFile(selectedFile: SelectedFile): void {
    setFile(selectedFile);
    setChoices({});
    mutation.reset();
  }

  function showResult({ wardCount }: { wardCount: number }): void {
    showConfirmation(`Boundaries of ${formatQuantity(wardCount, 'ward')} saved`);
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
    <UploadDialog
      title="Upload ward boundaries"
      subtitle="They decide the ward of new complaints. Existing complaints keep theirs."
      status={getStatus()}
      submitLabel={
        wards.length > 0
          ? `${currentWardCount > 0 ? 'Replace with' : 'Save'} ${formatQuantity(wards.length, 'ward')}`
          : 'Save'
      }
      mutation={mutation}
      onSubmit={
        file && canSave
          ? () => mutation.mutate({ file: file.content, wardProperty }, { onSuccess: showResult })
          : undefined
      }
      onClose={onClose}
    >
      <FileField
        accept=".geojson,.json"
        hint={`GeoJSON with the polygons of every ward, up to ${MAX_IMPORT_MEGABYTES} MB`}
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
    </UploadDialog>
  );
}
