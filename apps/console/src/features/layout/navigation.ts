import { hasPermission, type Permission, type User } from '@civic/contract';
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
import { UnacknowledgedCount } from '../sos/live/UnacknowledgedCount';

interface NavigationItem {
  path: string;
  label: string;
  icon: Icon;
  /** An official needs one of these to see the item. If absent, every official sees it. */
  permissions?: Permission[];
  badge?: ComponentType;
}

const NAVIGATION_ITEMS: NavigationItem[] = [
  { path: '/overview', label: 'Overview', icon: SquaresFourIcon, permissions: ['assignComplaints'] },
  { path: '/complaints', label: 'Complaints', icon: TrayIcon },
  { path: '/sos', label: 'SOS desk', icon: SirenIcon, permissions: ['handleSos'], badge: UnacknowledgedCount },
  { path: '/health-updates', label: 'Health updates', icon: HeartbeatIcon, permissions: ['readHealth'] },
  { path: '/bins', label: 'Bins', icon: TrashIcon, permissions: ['editCityData'] },
  { path: '/places', label: 'Places', icon: MapPinIcon, permissions: ['editCityData'] },
  { path: '/contacts', label: 'Contacts', icon: AddressBookIcon, permissions: ['editCityData'] },
  { path: '/city-figures', label: 'City figures', icon: ChartBarIcon, permissions: ['editCityData'] },
  { path: '/staff', label: 'Staff', icon: UsersIcon, permissions: ['manageStaff'] },
  { path: '/settings', label: 'Settings', icon: GearSixIcon, permissions: ['editCityData', 'manageStaff'] },
];

export function getNavigationItems(official: User): NavigationItem[] {
  return NAVIGATION_ITEMS.filter(
    ({ permissions }) => !permissions || permissions.some((permission) => hasPermission(official, permission)),
  );
}
