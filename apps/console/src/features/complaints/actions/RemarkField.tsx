import { MAX_REMARK_LENGTH } from '@civic/contract';
import { Textarea } from '@mantine/core';
import type { ReactElement } from 'react';
import type { FieldError, UseFormRegisterReturn } from 'react-hook-form';
import { getFieldErrorMessage } from '../../../ui/errorMessages';

interface RemarkFieldProps {
  label: string;
  registration: UseFormRegisterReturn;
  error: FieldError | undefined;
}

export function RemarkField({ label, registration, error }: RemarkFieldProps): ReactElement {
  return (
    <Textarea
      {...registration}
      data-autofocus
      size="md"
      rows={3}
      resize="vertical"
      label={label}
      description={`The citizen will read this. Up to ${MAX_REMARK_LENGTH} characters.`}
      inputWrapperOrder={['label', 'input', 'error', 'description']}
      error={getFieldErrorMessage(error, 'Say what was done.')}
    />
  );
}
