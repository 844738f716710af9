import { idParamsSchema, staffComplaintSchema } from '@civic/contract';
import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requirePermission } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { getComplaintRecord } from '../complaints/queries';
import { resendComplaint } from './resendComplaint';

export function createSystemStatusRoutes(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/staff/complaints/:id/resend', async (request, response) => {
    const supervisor = await requirePermission(dependencies, request, 'assignComplaints');
    const { id } = parseRequest(idParamsSchema, request.params);
    await resendComplaint(dependencies, supervisor, id);
    sendJson(response, staffComplaintSchema, await getComplaintRecord(dependencies.database, id));
  });

  return router;
}
