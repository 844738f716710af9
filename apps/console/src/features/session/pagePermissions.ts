import { hasPermission, type Permission, type User } from '@civic/contract';

/** Null allows every official. The server enforces the same permissions on each page's data. */
const PERMISSIONS_BY_PAGE_PATH = {
  '/overview': 'assignComplaints',
  '/complaints': null,
  '/sos': 'handleSos',
  '/health-updates': 'readHealth',
  '/bins': 'editCityData',
  '/bin-labels': 'editCityData',
  '/places': 'editCityData',
  '/contacts': 'editCityData',
  '/city-figures': 'editCityData',
  '/staff': 'manageStaff',
  '/settings/categories': 'editCityData',
  '/settings/areas': 'editCityData',
  '/settings/ward-boundaries': 'editCityData',
  '/settings/system-status': 'manageStaff',
} satisfies Record<string, Permission | null>;

export type PagePath = keyof typeof PERMISSIONS_BY_PAGE_PATH;

export function canOpenPage(official: User, pagePath: PagePath): boolean {
  const permission = PERMISSIONS_BY_PAGE_PATH[pagePath];
  return permission === null || hasPermission(official, permission);
}
