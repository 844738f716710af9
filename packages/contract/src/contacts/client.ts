import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import { type Contact, contactListSchema } from './schemas';

export function listContacts(connection: Connection): Promise<Page<Contact>> {
  return sendRequest(connection, { method: 'GET', path: '/contacts' }, contactListSchema);
}
