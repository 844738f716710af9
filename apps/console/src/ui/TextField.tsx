import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { type FieldValues, type Path, useController, type UseControllerProps } from 'react-hook-form';
import { getFieldErrorMessage } from './errorMessages';

export type FieldProps<Values extends FieldValues, Output> = Required<
  Pick<UseControllerProps<Values, Path<Values>, Output>, 'control' | 'name'>
>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & TextInputProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const error = getFieldErrorMessage(fieldState.error);

  return (
    <TextInput
      {...field}
      autoComplete="off"
      inputWrapperOrder={['label', 'input', error ? 'error' : 'description']}
      error={error}
      {...inputProps}
    />
  );
}
