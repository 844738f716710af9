import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(
  props: TextFieldProps & { autoComplete: 'current-password' | 'new-password' },
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconButton
      icon={isVisible ? EyeSlashIcon : EyeIcon}
      label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={visibilityButton}
      {...props}
    />
  );
}
