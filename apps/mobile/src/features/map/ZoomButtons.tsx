import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';

/** A `levelChange` of 1 doubles the map's scale, and -1 halves it. */
export function ZoomButtons({ onZoom }: { onZoom: (levelChange: number) => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <IconButton variant="floating" icon={PlusIcon} label={t('location.zoomIn')} onPress={() => onZoom(1)} />
      <IconButton variant="floating" icon={MinusIcon} label={t('location.zoomOut')} onPress={() => onZoom(-1)} />
    </>
  );
}
