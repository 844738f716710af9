import { auditPageSchema, auditQuerySchema } from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requirePermission } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { selectAuditPage } from './queries';

export function addAuditRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/staff/audit-log', async (request, response) => {
    const reader = await requirePermission(dependencies, request, 'manageStaff');
    const query = parseRequest(auditQuerySchema, request.query);
    // The type of the JSON column `details` depends on `action`, which only the schema can check.
    sendJson<unknown>(response, auditPageSchema, await selectAuditPage(dependencies.database, reader, query));
  });
}
