import { MAX_DESCRIPTION_LENGTH } from '@civic/contract/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../ui/fields/TextField';

export function DescriptionField(props: Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      name="description"
      label={t('reporting.descriptionLabel')}
      placeholder={t('reporting.descriptionPlaceholder')}
      maxCharacterCount={MAX_DESCRIPTION_LENGTH}
      {...props}
    />
  );
}
