import type { PoiKind } from '@civic/contract/phone';
import type { IconProps } from 'phosphor-react-native';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { ToiletIcon } from 'phosphor-react-native/src/icons/Toilet';
import { WifiHighIcon } from 'phosphor-react-native/src/icons/WifiHigh';
import type { ReactElement } from 'react';
import type { IconTileProps } from '../../ui/IconTile';

export const POI_TILES: Record<PoiKind, IconTileProps> = {
  wifi: { icon: WifiIcon, tone: 'primary' },
  callbox: { icon: PhoneIcon, tone: 'warning' },
  toilet: { icon: ToiletIcon, tone: 'info' },
  keyLocation: { icon: BuildingsIcon, tone: 'accent' },
};

/** The duotone weight is a filled wedge, which people do not recognise as Wi-Fi. */
function WifiIcon(props: IconProps): ReactElement {
  return <WifiHighIcon {...props} weight="bold" />;
}
