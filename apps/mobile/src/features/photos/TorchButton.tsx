import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';

export function TorchButton({ isOn, onChange }: { isOn: boolean; onChange: (isOn: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      variant={isOn ? 'tinted' : 'media'}
      icon={FlashlightIcon}
      label={t(isOn ? 'camera.torchOff' : 'camera.torchOn')}
      onPress={() => onChange(!isOn)}
    />
  );
}
