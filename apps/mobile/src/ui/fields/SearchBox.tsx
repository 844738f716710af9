import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { useColors } from '../theme';
import { useIsNarrowWindow } from '../windowSize';
import { TextBox } from './TextBox';

const MIN_LABEL_WINDOW_WIDTH = 300;

interface SearchBoxProps {
  /** Also the placeholder, unless the window is too narrow for it. */
  label: string;
  value: string;
  onChange: (searchText: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow(MIN_LABEL_WINDOW_WIDTH);

  return (
    <TextBox
      label={label}
      placeholder={isNarrowWindow ? t('common.search') : label}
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
