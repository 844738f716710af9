import type { RouteObject } from 'react-router';
import { AuditLogPage } from './audit/AuditLogPage';
import { StaffPage } from './StaffPage';

export const staffRoutes: RouteObject[] = [
  { path: 'staff/audit-log', Component: AuditLogPage },
  { path: 'staff/:uid?', Component: StaffPage },
];
