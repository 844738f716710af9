import {
  closeSosRequestSchema,
  idParamsSchema,
  raiseSosRequestSchema,
  SOS_EVENTS_PATH,
  sosAlertSchema,
  sosHistoryQuerySchema,
  sosPositionSchema,
  staffSosAlertPageSchema,
  staffSosAlertSchema,
} from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requirePermission, requireRole } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { cancelAlert, raiseAlert, updatePosition } from './citizenActions';
import { streamAlertEvents } from './eventStream';
import { acknowledgeAlert, closeAlert, resendAlert } from './operatorActions';
import { getOwnAlert, getStaffAlert, selectActiveAlerts, selectAlertHistory } from './queries';
import { switchToReservedPool } from './reservedPool';

export function addSosRoutes(router: Router, sharedDependencies: Dependencies): void {
  const dependencies = switchToReservedPool(sharedDependencies);

  router.post('/sos-alerts', async (request, response) => {
    const citizen = await requireRole(dependencies, request, 'citizen');
    const body = parseRequest(raiseSosRequestSchema, request.body);
    await raiseAlert(dependencies, citizen, body);
    sendJson(response, sosAlertSchema, await getOwnAlert(dependencies, citizen, body.id));
  });

  router.get('/sos-alerts/:id', async (request, response) => {
    const citizen = await requireRole(dependencies, request, 'citizen');
    const { id } = parseRequest(idParamsSchema, request.params);
    sendJson(response, sosAlertSchema, await getOwnAlert(dependencies, citizen, id));
  });

  router.post('/sos-alerts/:id/position', async (request, response) => {
    const citizen = await requireRole(dependencies, request, 'citizen');
    const { id } = parseRequest(idParamsSchema, request.params);
    await updatePosition(dependencies, citizen, id, parseRequest(sosPositionSchema, request.body));
    sendJson(response, sosAlertSchema, await getOwnAlert(dependencies, citizen, id));
  });

  router.post('/sos-alerts/:id/cancel', async (request, response) => {
    const citizen = await requireRole(dependencies, request, 'citizen');
    const { id } = parseRequest(idParamsSchema, request.params);
    sendJson(response, sosAlertSchema, await cancelAlert(dependencies, citizen, id));
  });

  // A search can be slow, so the history stays off the reserved pool.
  router.get('/staff/sos-alerts', async (request, response) => {
    await requirePermission(sharedDependencies, request, 'handleSos');
    const query = parseRequest(sosHistoryQuerySchema, request.query);
    sendJson(response, staffSosAlertPageSchema, await selectAlertHistory(sharedDependencies.database, query));
  });

  router.get('/staff/sos-alerts/active', async (request, response) => {
    await requirePermission(dependencies, request, 'handleSos');
    sendJson(response, staffSosAlertPageSchema, { items: await selectActiveAlerts(dependencies), nextCursor: null });
  });

  router.get(SOS_EVENTS_PATH, (request, response) => streamAlertEvents(dependencies, request, response));

  router.get('/staff/sos-alerts/:id', async (request, response) => {
    await requirePermission(dependencies, request, 'handleSos');
    const { id } = parseRequest(idParamsSchema, request.params);
    sendJson(response, staffSosAlertSchema, await getStaffAlert(dependencies.database, id));
  });

  router.post('/staff/sos-alerts/:id/acknowledge', async (request, response) => {
    const operator = await requirePermission(dependencies, request, 'handleSos');
    const { id } = parseRequest(idParamsSchema, request.params);
    sendJson(response, staffSosAlertSchema, await acknowledgeAlert(dependencies, operator, id));
  });

  router.post('/staff/sos-alerts/:id/close', async (request, response) => {
    const operator = await requirePermission(dependencies, request, 'handleSos');
    const { id } = parseRequest(idParamsSchema, request.params);
    const body = parseRequest(closeSosRequestSchema, request.body);
    sendJson(response, staffSosAlertSchema, await closeAlert(dependencies, operator, id, body));
  });

  router.post('/staff/sos-alerts/:id/resend', async (request, response) => {
    const operator = await requirePermission(dependencies, request, 'handleSos');
    const { id } = parseRequest(idParamsSchema, request.params);
    sendJson(response, staffSosAlertSchema, await resendAlert(dependencies, operator, id));
  });
}
