import {
  type ImportChoices,
  importCityData,
  type ImportDataset,
  type ImportResult,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
} from '@civic/contract';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useServices } from '../../services';
import { formatCount, formatQuantity } from '../../ui/formatQuantity';
import { FormDialog } from '../../ui/FormDialog';
import { showConfirmation } from '../../ui/showConfirmation';
import { FileField, type SelectedFile } from '../../ui/upload/FileField';
import { PreviewPlaceholder } from '../../ui/upload/PreviewPlaceholder';
import { usePreviewQuery } from '../../ui/upload/usePreviewQuery';
import { ChoiceFields } from './ChoiceFields';
import { ColumnGuide } from './ColumnGuide';
import { ImportPreview } from './ImportPreview';
import { DATASET_LABELS } from './labels';

/** Includes .xls, so that the server can say how to save such a file. */
const FILE_EXTENSIONS = '.csv,.tsv,.txt,.xlsx,.xls,.geojson,.json';

interface ImportDialogProps {
  dataset: ImportDataset;
  onImported: () => unknown;
  onClose: () => void;
}

export function ImportDialog({ dataset, onImported, onClose }: ImportDialogProps): ReactElement {
  const { connection } = useServices();
  const [file, setFile] = useState<SelectedFile>();
  const [choices, setChoices] = useState<ImportChoices>({});
  const previewQuery = usePreviewQuery(file, choices, (previewConnection, content) =>
    importCityData(previewConnection, dataset, { file: content, ...choices, dryRun: true }),
  );
  const mutation = useMutation({
    mutationFn: (content: Blob) => importCityData(connection, dataset, { file: content, ...choices }),
    onSuccess: showResult,
    // An import whose response was lost may have been saved.
    onSettled: () => void onImported(),
  });
  const preview = previewQuery.data;
  // Keeps the sheet and column fields available when the server refuses a choice.
  const [previousPreview, setPreviousPreview] = useState<ImportResult>();
  const latestPreview = preview ?? previousPreview;
  const changeCount = preview?.errors.length === 0 ? preview.createdCount + preview.updatedCount : 0;
  const formats = dataset === 'contacts' || dataset === 'metrics' ? 'Excel or CSV' : 'Excel, CSV or GeoJSON';

  function showResult({ isImported, createdCount, updatedCount }: ImportResult): void {
    // Someone's edit since the preview has made a row invalid.
    if (!isImported) return void previewQuery.refetch();
    showConfirmation(
      `Imported ${DATASET_LABELS[dataset]}: ${formatCount(createdCount)} new, ${formatCount(updatedCount)} changed.`,
    );
    onClose();
  }

  function selectFile(selectedFile: SelectedFile): void {
    // A corrected copy of the same file keeps the sheet and columns that were chosen for it.
    if (selectedFile.name !== file?.name || previewQuery.isError) setChoices({});
    setFile(selectedFile);
    setPreviousPreview(undefined);
    mutation.reset();
  }

  function changeChoices(newChoices: ImportChoices): void {
    setPreviousPreview(latestPreview);
    setChoices(newChoices);
  }

  function getStatus(): string {
    if (previewQuery.isFetching) return 'Checking the file…';
    if (!preview) return file ? 'Nothing was imported.' : 'Choose a file to see a preview.';
    if (preview.isChoiceRequired)
      return preview.sheet === null ? 'Choose a sheet first.' : 'Choose the missing columns first.';
    if (preview.invalidCount > 0) return 'Nothing is imported until every row is valid.';
    return changeCount > 0 ? 'Every row is valid. Nothing is saved yet.' : 'Everything in this file is already saved.';
  }

  return (
    <FormDialog
      title={`Import ${DATASET_LABELS[dataset]}`}
      subtitle="Adds new rows and updates the ones that exist. Empty cells keep what is saved."
      size={820}
      status={getStatus()}
      submitLabel={changeCount > 0 ? `Import ${formatQuantity(changeCount, 'row')}` : 'Import'}
      canSubmit={changeCount > 0 && !previewQuery.isFetching}
      mutation={mutation}
      hasUnsavedInput={choices.mapping !== undefined}
      onSubmit={() => file && mutation.mutate(file.content)}
      onClose={onClose}
    >
      <FileField
        accept={FILE_EXTENSIONS}
        hint={`${formats}, up to ${MAX_IMPORT_MEGABYTES} MB and ${formatQuantity(MAX_IMPORT_ROW_COUNT, 'row')}`}
        isDisabled={mutation.isPending}
        value={file}
        onChange={selectFile}
      />
      {file && !latestPreview && <PreviewPlaceholder query={previewQuery} />}
      {latestPreview && (
        <ChoiceFields
          dataset={dataset}
          preview={latestPreview}
          choices={choices}
          isDisabled={mutation.isPending}
          onChange={changeChoices}
        >
          {preview ? <ImportPreview preview={preview} /> : <PreviewPlaceholder query={previewQuery} />}
        </ChoiceFields>
      )}
      {!latestPreview && !previewQuery.isFetching && <ColumnGuide dataset={dataset} />}
    </FormDialog>
  );
}
