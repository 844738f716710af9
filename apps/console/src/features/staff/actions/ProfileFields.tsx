import { type FieldErrorCode, formatWardRanges, type OfficialFormValues, parseFieldErrorCode } from '@civic/contract';
import { SimpleGrid, Text, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { getFieldErrorMessage } from '../../../ui/errorMessages';
import { SuggestionField } from '../../../ui/SuggestionField';
import { useAreas, useCategories } from '../../city/queries';

/** The form describes another person, so the browser must not offer the administrator's own details. */
const INPUT_PROPS = { size: 'md', autoComplete: 'off', spellCheck: false };

const FIELD_ERROR_MESSAGES: Partial<Record<FieldErrorCode, string>> = {
  invalidName: 'Use letters, spaces and full stops.',
  invalidUsername: 'Use 4 to 20 letters, digits or underscores.',
  invalidMobile: 'Enter 10 digits, starting with 6 to 9.',
  usernameTaken: 'This username is taken. Choose another.',
  emailTaken: 'Another account has this email, perhaps their own as a resident. Use a different address.',
};

export function ProfileFields(): ReactElement {
  const { control, register, formState } = useFormContext<OfficialFormValues>();
  const { errors } = formState;
  const departments = useCategories().map(({ department }) => department);
  const cityWards = formatWardRanges(useAreas().map(({ wardNo }) => wardNo));

  function getError(name: keyof OfficialFormValues): string | undefined {
    const code = parseFieldErrorCode(errors[name]?.message);
    return FIELD_ERROR_MESSAGES[code] ?? getFieldErrorMessage(errors[name], `Enter their ${name}.`);
  }

  const wardError =
    errors.wardNos?.message === 'invalidWardNo'
      ? `The city’s wards are ${cityWards}.`
      : 'Type numbers and ranges, like 14-22, 26.';
  return (
    <div>
      <SimpleGrid cols={2} verticalSpacing="md">
        <TextInput {...INPUT_PROPS} {...register('name')} label="Name" data-autofocus error={getError('name')} />
        <TextInput {...INPUT_PROPS} {...register('designation')} label="Designation" error={getError('designation')} />
        <TextInput {...INPUT_PROPS} {...register('username')} label="Username" error={getError('username')} />
        <TextInput
          {...INPUT_PROPS}
          {...register('mobile')}
          type="tel"
          label="Mobile (optional)"
          error={getError('mobile')}
        />
        <TextInput
          {...INPUT_PROPS}
          {...register('email')}
          type="email"
          label="Email"
          style={{ gridColumn: 'span 2' }}
          error={getError('email')}
        />
        <SuggestionField control={control} name="department" label="Department (optional)" suggestions={departments} />
        <TextInput
          {...INPUT_PROPS}
          {...register('wardNos')}
          label="Wards (optional)"
          placeholder="For example 14-22, 26"
          error={errors.wardNos && wardError}
        />
      </SimpleGrid>
      <Text size="sm" c="dimmed" mt="sm">
        A listed department and wards decide which complaints they are suggested for.
      </Text>
    </div>
  );
}
