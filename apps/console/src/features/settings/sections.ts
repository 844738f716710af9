import type { User } from '@civic/contract';
import { canOpenPage, type PagePath } from '../session/pagePermissions';

interface Section {
  to: PagePath;
  label: string;
}

const SECTIONS: Section[] = [
  { to: '/settings/categories', label: 'Categories' },
  { to: '/settings/areas', label: 'Areas' },
  { to: '/settings/ward-boundaries', label: 'Ward boundaries' },
  { to: '/settings/system-status', label: 'System status' },
];

export function getSettingsSections(official: User): Section[] {
  return SECTIONS.filter(({ to }) => canOpenPage(official, to));
}
