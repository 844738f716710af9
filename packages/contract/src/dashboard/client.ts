import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import { type DashboardMetric, dashboardSchema } from './schemas';

export function getDashboard(connection: Connection): Promise<Page<DashboardMetric>> {
  return sendRequest(connection, { method: 'GET', path: '/dashboard' }, dashboardSchema);
}
