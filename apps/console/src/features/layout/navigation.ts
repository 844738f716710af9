import type { User } from '@civic/contract';
import {
  AddressBookIcon,
  ChartBarIcon,
  GearSixIcon,
  HeartbeatIcon,
  type Icon,
  MapPinIcon,
  SirenIcon,
  SquaresFourIcon,
  TrashIcon,
  TrayIcon,
  UsersIcon,
} from '@phosphor-icons/react';
import type { ComponentType } from 'react';
import { canOpenPage, type PagePath } from '../session/pagePermissions';
import { getSettingsSections } from '../settings/sections';
import { UnacknowledgedCount } from '../sos/live/UnacknowledgedCount';

interface NavigationItem {
  path: PagePath | '/settings';
  label: string;
  icon: Icon;
  badge?: ComponentType;
}

const NAVIGATION_ITEMS: NavigationItem[] = [
  { path: '/overview', label: 'Overview', icon: SquaresFourIcon },
  { path: '/complaints', label: 'Complaints', icon: TrayIcon },
  { path: '/sos', label: 'SOS desk', icon: SirenIcon, badge: UnacknowledgedCount },
  { path: '/health-updates', label: 'Health updates', icon: HeartbeatIcon },
  { path: '/bins', label: 'Bins', icon: TrashIcon },
  { path: '/places', label: 'Places', icon: MapPinIcon },
  { path: '/contacts', label: 'Contacts', icon: AddressBookIcon },
  { path: '/city-figures', label: 'City figures', icon: ChartBarIcon },
  { path: '/staff', label: 'Staff', icon: UsersIcon },
  { path: '/settings', label: 'Settings', icon: GearSixIcon },
];

export function getNavigationItems(official: User): NavigationItem[] {
  return NAVIGATION_ITEMS.filter(({ path }) =>
    path === '/settings' ? getSettingsSections(official).length > 0 : canOpenPage(official, path),
  );
}
