import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { useColors } from '../theme';
import { TextBox } from './TextBox';

interface SearchBoxProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (searchText: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TextBox
      label={label}
      placeholder={label}
      leading={<MagnifyingGlassIcon size={20} color={useColors().textMuted} />}
      trailing={
        value !== '' && <IconButton icon={XIcon} label={t('common.clearSearch')} onPress={() => onChange('')} />
      }
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}
