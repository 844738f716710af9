import {
  complaintListQuerySchema,
  complaintPageSchema,
  complaintSchema,
  createComplaintRequestSchema,
  getReopenError,
  idParamsSchema,
  ratingRequestSchema,
  reopenRequestSchema,
  type User,
} from '@civic/contract';
import type { Response, Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireRole } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { commitTransition } from './commitTransition';
import { getReadableComplaint, selectOwnComplaints } from './queries';
import { saveRating } from './saveRating';
import { submitComplaint } from './submitComplaint';

export function addComplaintRoutes(router: Router, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  async function sendComplaint(response: Response, citizen: User, id: string): Promise<void> {
    const complaint = await getReadableComplaint(database, citizen, id);
    sendJson(response, complaintSchema, { ...complaint, canReopen: getReopenError(complaint, clock.now()) === null });
  }

  router.post('/complaints', async (request, response) => {
    const citizen = await requireRole(dependencies, request, 'citizen');
    const body = parseRequest(createComplaintRequestSchema, request.body);
    await submitComplaint(dependencies, citizen, body);
    await sendComplaint(response, citizen, body.id);
  });

  router.get('/complaints', async (request, response) => {
    const citizen = await requireRole(dependencies, request, 'citizen');
    const query = parseRequest(complaintListQuerySchema, request.query);
    sendJson(response, complaintPageSchema, await selectOwnComplaints(database, citizen.uid, query));
  });

  router.get('/complaints/:id', async (request, response) => {
    const citizen = await requireRole(dependencies, request, 'citizen');
    await sendComplaint(response, citizen, parseRequest(idParamsSchema, request.params).id);
  });

  router.post('/complaints/:id/reopen', async (request, response) => {
    const citizen = await requireRole(dependencies, request, 'citizen');
    const { id } = parseRequest(idParamsSchema, request.params);
    const { id: requestId, reason: remark } = parseRequest(reopenRequestSchema, request.body);
    await commitTransition(dependencies, id, {
      actor: citizen,
      change: { toStatus: 'Reopened', requestId, remark },
    });
    await sendComplaint(response, citizen, id);
  });

  router.put('/complaints/:id/rating', async (request, response) => {
    const citizen = await requireRole(dependencies, request, 'citizen');
    const { id } = parseRequest(idParamsSchema, request.params);
    await saveRating(database, citizen, id, parseRequest(ratingRequestSchema, request.body));
    await sendComplaint(response, citizen, id);
  });
}
