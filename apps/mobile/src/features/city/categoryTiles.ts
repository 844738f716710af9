import { type CategoryIconName, getCategoryAppearance } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import { BroomIcon } from 'phosphor-react-native/src/icons/Broom';
import { BugIcon } from 'phosphor-react-native/src/icons/Bug';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { DogIcon } from 'phosphor-react-native/src/icons/Dog';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { DropSlashIcon } from 'phosphor-react-native/src/icons/DropSlash';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { PawPrintIcon } from 'phosphor-react-native/src/icons/PawPrint';
import { RoadHorizonIcon } from 'phosphor-react-native/src/icons/RoadHorizon';
import { ToiletIcon } from 'phosphor-react-native/src/icons/Toilet';
import { TrafficConeIcon } from 'phosphor-react-native/src/icons/TrafficCone';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TreeIcon } from 'phosphor-react-native/src/icons/Tree';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import type { IconTileProps } from '../../ui/IconTile';

const ICONS: Record<CategoryIconName, Icon> = {
  Broom: BroomIcon,
  Bug: BugIcon,
  Buildings: BuildingsIcon,
  Dog: DogIcon,
  Drop: DropIcon,
  DropSlash: DropSlashIcon,
  Lightbulb: LightbulbIcon,
  Megaphone: MegaphoneIcon,
  PawPrint: PawPrintIcon,
  RoadHorizon: RoadHorizonIcon,
  Toilet: ToiletIcon,
  TrafficCone: TrafficConeIcon,
  Trash: TrashIcon,
  Tree: TreeIcon,
  Waves: WavesIcon,
};

export function getCategoryTile(categoryCode: string): IconTileProps {
  const { iconName, tone } = getCategoryAppearance(categoryCode);
  return { icon: ICONS[iconName], tone };
}
