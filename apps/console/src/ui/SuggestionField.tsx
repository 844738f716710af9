import { Autocomplete, type AutocompleteProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { getFieldErrorMessage } from './errorMessages';
import selectClasses from './FilterSelect.module.css';
import type { FieldProps } from './TextField';

const MAX_SUGGESTION_COUNT = 8;

/** A text field that offers the values in use, so that one group of records does not get two spellings. */
export function SuggestionField<Values extends FieldValues, Output>({
  control,
  name,
  suggestions,
  ...inputProps
}: FieldProps<Values, Output> & AutocompleteProps & { suggestions: string[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <Autocomplete
      {...field}
      size="md"
      withScrollArea={false}
      comboboxProps={{ shadow: 'md' }}
      classNames={{ options: selectClasses.options, option: selectClasses.option }}
      data={[...new Set(suggestions)].sort()}
      limit={MAX_SUGGESTION_COUNT}
      error={getFieldErrorMessage(fieldState.error)}
      {...inputProps}
    />
  );
}
