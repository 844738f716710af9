import { DASHBOARD_REVENUE_MONTH_COUNT, dashboardSchema, METRIC_KEYS } from '@civic/contract';
import type { Router } from 'express';
import { prepareQuery } from '../../database/prepareQuery';
import type { Dependencies } from '../../dependencies';
import { requireUser } from '../../http/authentication';
import { sendJson } from '../../http/sendJson';

const selectMetrics = prepareQuery((database) =>
  database.selectFrom('dashboardMetrics').select(['key', 'series', 'updatedAt']),
);

export function addDashboardRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/dashboard', async (request, response) => {
    await requireUser(dependencies, request);
    const rows = await selectMetrics(dependencies.database, {});
    const items = METRIC_KEYS.map((key) => {
      const { series = [], updatedAt = null } = rows.find((row) => row.key === key) ?? {};
      return { key, series: key === 'revenue' ? series.slice(-DASHBOARD_REVENUE_MONTH_COUNT) : series, updatedAt };
    });
    sendJson(response, dashboardSchema, { items, nextCursor: null });
  });
}
