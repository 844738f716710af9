import { dashboardSchema, METRIC_KEYS } from '@civic/contract';
import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireUser } from '../../http/authentication';
import { sendJson } from '../../http/sendJson';

export function createDashboardRoutes(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/dashboard', async (request, response) => {
    await requireUser(dependencies, request);
    const rows = await dependencies.database.selectFrom('dashboardMetrics').selectAll().execute();
    const items = METRIC_KEYS.map((key) => rows.find((row) => row.key === key) ?? { key, series: [], updatedAt: null });
    sendJson(response, dashboardSchema, { items, nextCursor: null });
  });

  return router;
}
