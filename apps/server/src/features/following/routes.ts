import {
  followedComplaintPageSchema,
  followedComplaintSchema,
  idParamsSchema,
  pageQuerySchema,
  similarComplaintListSchema,
  similarComplaintsQuerySchema,
} from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireRole } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { addFollower, removeFollower } from './followers';
import { getFollowedRecord, selectFollowedComplaints } from './queries';
import { selectSimilarComplaints } from './similarComplaints';

export function addFollowingRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.get('/similar-complaints', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    const query = parseRequest(similarComplaintsQuerySchema, request.query);
    sendJson(response, similarComplaintListSchema, await selectSimilarComplaints(database, uid, query));
  });

  router.put('/complaints/:id/follow', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    await addFollower(dependencies, uid, parseRequest(idParamsSchema, request.params).id);
    response.sendStatus(204);
  });

  router.delete('/complaints/:id/follow', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    await removeFollower(database, uid, parseRequest(idParamsSchema, request.params).id);
    response.sendStatus(204);
  });

  router.get('/followed-complaints', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    const { cursor } = parseRequest(pageQuerySchema, request.query);
    sendJson(response, followedComplaintPageSchema, await selectFollowedComplaints(database, uid, cursor));
  });

  router.get('/followed-complaints/:id', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    const { id } = parseRequest(idParamsSchema, request.params);
    sendJson(response, followedComplaintSchema, await getFollowedRecord(database, uid, id));
  });
}
