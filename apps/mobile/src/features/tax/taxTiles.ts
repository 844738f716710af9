import type { TaxType } from '@civic/contract/phone';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { TreePalmIcon } from 'phosphor-react-native/src/icons/TreePalm';
import type { IconTileProps } from '../../ui/IconTile';

export const TAX_TILES: Record<TaxType, IconTileProps> = {
  property: { icon: HouseLineIcon, tone: 'primary' },
  vacantLand: { icon: TreePalmIcon, tone: 'accent' },
};
