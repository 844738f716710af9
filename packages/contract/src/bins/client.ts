import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import { type BinLookup, binLookupSchema, type StaffBin, staffBinPageSchema } from './schemas';

export function lookUpBin(connection: Connection, code: string): Promise<BinLookup> {
  return sendRequest(connection, { method: 'GET', path: '/bins/lookup', query: { code } }, binLookupSchema);
}

export function listBins(connection: Connection, query: { cursor?: string } = {}): Promise<Page<StaffBin>> {
  return sendRequest(connection, { method: 'GET', path: '/staff/bins', query }, staffBinPageSchema);
}
