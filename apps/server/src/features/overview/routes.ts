import { overviewQuerySchema, overviewSchema } from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requirePermission } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { selectOverview } from './queries';

export function addOverviewRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/staff/overview', async (request, response) => {
    await requirePermission(dependencies, request, 'assignComplaints');
    const { period } = parseRequest(overviewQuerySchema, request.query);
    sendJson(response, overviewSchema, await selectOverview(dependencies, period));
  });
}
