import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import { type AuditEntry, auditPageSchema, type AuditQuery } from './schemas';

/** Lists the audit log, newest first. */
export function listAuditEntries(connection: Connection, query: AuditQuery = {}): Promise<Page<AuditEntry>> {
  return sendRequest(connection, { method: 'GET', path: '/staff/audit-log', query }, auditPageSchema);
}
