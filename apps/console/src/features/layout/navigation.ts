import { hasPermission, type Permission, type User } from '@civic/contract';
import { HeartbeatIcon, type Icon, TrayIcon } from '@phosphor-icons/react';

interface NavigationItem {
  path: string;
  label: string;
  icon: Icon;
  /** If absent, every official sees the item. */
  permission?: Permission;
}

const NAVIGATION_ITEMS: NavigationItem[] = [
  { path: '/complaints', label: 'Complaints', icon: TrayIcon },
  { path: '/health-updates', label: 'Health updates', icon: HeartbeatIcon, permission: 'readHealth' },
];

export function getNavigationItems(official: User): NavigationItem[] {
  return NAVIGATION_ITEMS.filter(({ permission }) => !permission || hasPermission(official, permission));
}
