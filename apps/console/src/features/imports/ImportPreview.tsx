import type { ImportChoices, ImportDataset, ImportResult } from '@civic/contract';
import { Fieldset, NativeSelect, Stack } from '@mantine/core';
import { InfoIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { formatShortList } from '../../ui/formatList';
import { Notice } from '../../ui/Notice';
import { ColumnMatches } from './ColumnMatches';
import { RowCounts } from './RowCounts';
import { RowErrors } from './RowErrors';

interface ImportPreviewProps {
  dataset: ImportDataset;
  preview: ImportResult;
  choices: ImportChoices;
  isDisabled: boolean;
  onChange: (choices: ImportChoices) => void;
}

export function ImportPreview({ dataset, preview, choices, isDisabled, onChange }: ImportPreviewProps): ReactElement {
  const { sheet, sheetNames, skippedRows } = preview;
  return (
    <Fieldset variant="unstyled" disabled={isDisabled} miw={0}>
      <Stack gap="lg">
        {sheetNames.length > 1 && (
          <NativeSelect
            label="Sheet"
            size="md"
            data={[{ value: '', label: 'Choose a sheet', disabled: true }, ...sheetNames]}
            value={choices.sheet ?? sheet ?? ''}
            onChange={(event) => onChange({ sheet: event.target.value })}
          />
        )}
        {preview.isChoiceRequired ? (
          <Notice tone="warning" title="Can't import this yet">
            {preview.errors[0]?.message}
          </Notice>
        ) : (
          <RowCounts preview={preview} />
        )}
        {preview.invalidCount > 0 && <RowErrors preview={preview} />}
        {skippedRows.length > 0 && (
          <Notice tone="neutral" icon={InfoIcon} title="Titles, totals, notes and extra headings are left out">
            {formatShortList(skippedRows.map(({ rowNumber, text }) => `“${text}” (row ${rowNumber})`))}
          </Notice>
        )}
        {sheet !== null && (
          <ColumnMatches
            dataset={dataset}
            columns={preview.columns}
            mapping={{ ...preview.mapping, ...choices.mapping }}
            onChange={(fieldName, columnName) =>
              onChange({ ...choices, mapping: { ...choices.mapping, [fieldName]: columnName } })
            }
          />
        )}
      </Stack>
    </Fieldset>
  );
}
