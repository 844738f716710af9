import type { CategoryIconName, StatusIconName } from '@civic/theme';
import {
  ArrowCounterClockwiseIcon,
  BroomIcon,
  BugIcon,
  BuildingsIcon,
  CheckIcon,
  ChecksIcon,
  DogIcon,
  DropIcon,
  DropSlashIcon,
  type Icon,
  LightbulbIcon,
  MegaphoneIcon,
  PawPrintIcon,
  RoadHorizonIcon,
  ToiletIcon,
  TrafficConeIcon,
  TrashIcon,
  TrayIcon,
  TreeIcon,
  UserIcon,
  WavesIcon,
  WrenchIcon,
} from '@phosphor-icons/react';

export const STATUS_ICONS: Record<StatusIconName, Icon> = {
  ArrowCounterClockwise: ArrowCounterClockwiseIcon,
  Check: CheckIcon,
  Checks: ChecksIcon,
  Tray: TrayIcon,
  User: UserIcon,
  Wrench: WrenchIcon,
};

// The app maps the same names to the components of another icon package.
// jscpd:ignore-start
export const CATEGORY_ICONS: Record<CategoryIconName, Icon> = {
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
// jscpd:ignore-end
