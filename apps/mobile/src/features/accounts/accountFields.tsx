import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MobileField } from '../../ui/fields/MobileField';
import { PasswordField } from '../../ui/fields/PasswordField';
import { TextField, type TextFieldProps } from '../../ui/fields/TextField';
import { AreaField } from '../city/AreaField';

/** The `name` field. ContactFields follows it. */
export function NameField(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="name"
      nextFieldName="mobile"
      label={t('accounts.name')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

/** The `mobile` and `areaId` fields. */
export function ContactFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <MobileField name="mobile" label={t('accounts.mobile')} hint={t('accounts.mobileHint')} returnKeyType="done" />
      <AreaField />
    </>
  );
}

export function EmailField(props: Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('accounts.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** The `password` field, as the last field of a form. */
export function CurrentPasswordField({ hint, onSubmit }: { hint?: string; onSubmit: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      name="password"
      label={t('accounts.password')}
      hint={hint}
      autoComplete="current-password"
      returnKeyType="go"
      onSubmitEditing={onSubmit}
    />
  );
}

interface NewPasswordFieldsProps {
  name: 'password' | 'newPassword';
  onSubmit: () => void;
}

/** The field `name` and the `repeatedPassword` field, as the last fields of a form. */
export function NewPasswordFields({ name, onSubmit }: NewPasswordFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PasswordField
        name={name}
        nextFieldName="repeatedPassword"
        label={t(`accounts.${name}`)}
        hint={t('accounts.passwordHint')}
        autoComplete="new-password"
      />
      <PasswordField
        name="repeatedPassword"
        label={t('accounts.repeatPassword')}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
