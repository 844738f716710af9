import { hasPermission, type Permission, type User } from '@civic/contract';
import { HeartbeatIcon, type Icon, SirenIcon, TrayIcon } from '@phosphor-icons/react';
import type { ComponentType } from 'react';
import { UnacknowledgedCount } from '../sos/live/UnacknowledgedCount';

interface NavigationItem {
  path: string;
  label: string;
  icon: Icon;
  /** If absent, every official sees the item. */
  permission?: Permission;
  badge?: ComponentType;
}

const NAVIGATION_ITEMS: NavigationItem[] = [
  { path: '/complaints', label: 'Complaints', icon: TrayIcon },
  { path: '/sos', label: 'SOS desk', icon: SirenIcon, permission: 'handleSos', badge: UnacknowledgedCount },
  { path: '/health-updates', label: 'Health updates', icon: HeartbeatIcon, permission: 'readHealth' },
];

export function getNavigationItems(official: User): NavigationItem[] {
  return NAVIGATION_ITEMS.filter(({ permission }) => !permission || hasPermission(official, permission));
}
