import type { PoiKind } from '@civic/contract';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { ToiletIcon } from 'phosphor-react-native/src/icons/Toilet';
import { WifiHighIcon } from 'phosphor-react-native/src/icons/WifiHigh';
import type { IconTileProps } from '../../ui/IconTile';

export const POI_TILES: Record<PoiKind, IconTileProps> = {
  wifi: { icon: WifiHighIcon, tone: 'primary' },
  callbox: { icon: PhoneIcon, tone: 'warning' },
  toilet: { icon: ToiletIcon, tone: 'info' },
  keyLocation: { icon: BuildingsIcon, tone: 'accent' },
};
