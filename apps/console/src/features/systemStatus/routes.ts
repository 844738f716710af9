import type { RouteObject } from 'react-router';
import { SystemStatusPage } from './SystemStatusPage';

export const systemStatusRoutes: RouteObject[] = [
  { path: 'settings/system-status/:system?', Component: SystemStatusPage },
];
