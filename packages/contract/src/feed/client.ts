import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import { type FeedItem, feedPageSchema, type FeedQuery } from './schemas';

export function listSanitationFeed(connection: Connection, query: FeedQuery = {}): Promise<Page<FeedItem>> {
  return sendRequest(connection, { method: 'GET', path: '/sanitation-feed', query }, feedPageSchema);
}
