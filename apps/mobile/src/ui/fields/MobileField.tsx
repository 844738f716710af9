import type { ReactElement } from 'react';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';

const COUNTRY_CALLING_CODE = '+91';

/** Has no maxLength: autofill and pasting bring prefixes and separators, which the schema removes. */
export function MobileField(props: TextFieldProps): ReactElement {
  const prefix = (
    <Text color="textMuted" style={{ flexShrink: 0 }}>
      {COUNTRY_CALLING_CODE}
    </Text>
  );
  return <TextField inputMode="tel" autoComplete="tel" leading={prefix} {...props} />;
}
