import { type Connection, sendRequest } from '../http/connection';
import { type BinLookup, binLookupSchema } from './schemas';

export function lookUpBin(connection: Connection, code: string): Promise<BinLookup> {
  return sendRequest(connection, { method: 'GET', path: '/bins/lookup', query: { code } }, binLookupSchema);
}
