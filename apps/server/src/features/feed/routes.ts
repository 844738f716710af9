import { feedPageSchema, feedQuerySchema } from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireRole } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { selectFeedPage } from './queries';

export function addFeedRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/sanitation-feed', async (request, response) => {
    const citizen = await requireRole(dependencies, request, 'citizen');
    const query = parseRequest(feedQuerySchema, request.query);
    sendJson(response, feedPageSchema, await selectFeedPage(dependencies.database, citizen, query));
  });
}
