import {
  createHealthUpdateRequestSchema,
  healthHistoryParamsSchema,
  healthUpdatePageSchema,
  healthUpdateSchema,
  pageQuerySchema,
  staffHealthQuerySchema,
  staffHealthUpdatePageSchema,
} from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requirePermission, requireRole } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { appendHealthUpdate } from './appendHealthUpdate';
import { selectHealthHistory, selectLatestHealthUpdates } from './queries';

export function addHealthRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.post('/health-updates', async (request, response) => {
    const citizen = await requireRole(dependencies, request, 'citizen');
    const body = parseRequest(createHealthUpdateRequestSchema, request.body);
    sendJson(response, healthUpdateSchema, await appendHealthUpdate(dependencies, citizen.uid, body));
  });

  router.get('/health-updates', async (request, response) => {
    const citizen = await requireRole(dependencies, request, 'citizen');
    const { cursor } = parseRequest(pageQuerySchema, request.query);
    sendJson(response, healthUpdatePageSchema, await selectHealthHistory(database, citizen.uid, cursor));
  });

  router.get('/staff/health-updates', async (request, response) => {
    const official = await requirePermission(dependencies, request, 'readHealth');
    const query = parseRequest(staffHealthQuerySchema, request.query);
    const page = await selectLatestHealthUpdates(database, query);
    await recordAuditEvent(dependencies, {
      actorUid: official.uid,
      action: 'listHealthUpdates',
      subjectUids: page.items.map(({ uid }) => uid),
      // The log outlives account deletion. A search has a name or a mobile number, and a cursor has a symptom.
      details: { wardNo: query.wardNo, hasSearch: Boolean(query.search) },
    });
    sendJson(response, staffHealthUpdatePageSchema, page);
  });

  router.get('/staff/health-updates/:uid', async (request, response) => {
    const official = await requirePermission(dependencies, request, 'readHealth');
    const { uid } = parseRequest(healthHistoryParamsSchema, request.params);
    const query = parseRequest(pageQuerySchema, request.query);
    const page = await selectHealthHistory(database, uid, query.cursor);
    await recordAuditEvent(dependencies, {
      actorUid: official.uid,
      action: 'readHealthHistory',
      subjectUids: [uid],
      details: query,
    });
    sendJson(response, staffHealthUpdatePageSchema, page);
  });
}
