import {
  deliveryListSchema,
  deliverySystemParamsSchema,
  idParamsSchema,
  retryDeliveriesRequestSchema,
  retryDeliveriesResultSchema,
  staffComplaintSchema,
  systemStatusListSchema,
} from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requirePermission } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { getComplaintRecord } from '../complaints/queries';
import { requeueDeliveries, selectDeliveries } from './deliveries';
import { resendComplaint } from './resendComplaint';
import { selectSystemStatuses } from './statuses';

export function addSystemStatusRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.get('/staff/systems', async (request, response) => {
    await requirePermission(dependencies, request, 'manageStaff');
    sendJson(response, systemStatusListSchema, { items: await selectSystemStatuses(dependencies), nextCursor: null });
  });

  router.get('/staff/systems/:system/deliveries', async (request, response) => {
    const administrator = await requirePermission(dependencies, request, 'manageStaff');
    const { system } = parseRequest(deliverySystemParamsSchema, request.params);
    const items = await selectDeliveries(database, administrator, system);
    sendJson(response, deliveryListSchema, { items, nextCursor: null });
  });

  router.post('/staff/systems/:system/retry', async (request, response) => {
    const administrator = await requirePermission(dependencies, request, 'manageStaff');
    const { system } = parseRequest(deliverySystemParamsSchema, request.params);
    const body = parseRequest(retryDeliveriesRequestSchema, request.body);
    const deliveryCount = await requeueDeliveries(dependencies, administrator, system, body);
    sendJson(response, retryDeliveriesResultSchema, { deliveryCount });
  });

  router.post('/staff/complaints/:id/resend', async (request, response) => {
    const supervisor = await requirePermission(dependencies, request, 'assignComplaints');
    const { id } = parseRequest(idParamsSchema, request.params);
    await resendComplaint(dependencies, supervisor, id);
    sendJson(response, staffComplaintSchema, await getComplaintRecord(database, id));
  });
}
