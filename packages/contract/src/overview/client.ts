import { type Connection, sendRequest } from '../http/connection';
import { type Overview, type OverviewQuery, overviewSchema } from './schemas';

export function getOverview(connection: Connection, query: Partial<OverviewQuery> = {}): Promise<Overview> {
  return sendRequest(connection, { method: 'GET', path: '/staff/overview', query }, overviewSchema);
}
