import type { ImportChoices, ImportDataset, ImportResult } from '@civic/contract';
import { Fieldset, NativeSelect, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { ColumnMatches } from './ColumnMatches';

interface ChoiceFieldsProps {
  dataset: ImportDataset;
  /** Supplies the options. It can predate `choices`. */
  preview: ImportResult;
  choices: ImportChoices;
  isDisabled: boolean;
  onChange: (choices: ImportChoices) => void;
  /** The result of `choices`, shown between the sheet and the columns. */
  children: ReactNode;
}

export function ChoiceFields(props: ChoiceFieldsProps): ReactElement {
  const { dataset, preview, choices, isDisabled, onChange, children } = props;
  const selectedSheet = choices.sheet ?? preview.sheet;
  return (
    <Fieldset variant="unstyled" disabled={isDisabled} miw={0} m={0}>
      <Stack gap="lg">
        {preview.sheetNames.length > 1 && (
          <NativeSelect
            label="Sheet"
            size="md"
            data={[{ value: '', label: 'Choose a sheet', disabled: true }, ...preview.sheetNames]}
            value={selectedSheet ?? ''}
            onChange={(event) => onChange({ sheet: event.target.value })}
          />
        )}
        {children}
        {selectedSheet !== null && selectedSheet === preview.sheet && (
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
