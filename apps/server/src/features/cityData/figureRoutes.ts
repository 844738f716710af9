import { cityFiguresSchema, lightingRequestSchema, revenueInputSchema, revenueRequestSchema } from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requirePermission } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { selectLighting, selectRevenue } from '../dashboard/enteredFigures';
import { changeLighting, changeRevenue } from './saveFigures';

export function addFigureRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.get('/staff/city-figures', async (request, response) => {
    await requirePermission(dependencies, request, 'editCityData');
    const figures = { revenue: await selectRevenue(database), streetLighting: await selectLighting(database) };
    sendJson(response, cityFiguresSchema, figures);
  });

  router.put('/staff/city-figures/revenue', async (request, response) => {
    const { uid } = await requirePermission(dependencies, request, 'editCityData');
    await changeRevenue(dependencies, uid, parseRequest(revenueRequestSchema, request.body));
    response.sendStatus(204);
  });

  router.delete('/staff/city-figures/revenue', async (request, response) => {
    const { uid } = await requirePermission(dependencies, request, 'editCityData');
    const { month, amount } = parseRequest(revenueInputSchema, request.query);
    await changeRevenue(dependencies, uid, { month, amount: null, previousAmount: amount });
    response.sendStatus(204);
  });

  router.put('/staff/city-figures/street-lighting', async (request, response) => {
    const { uid } = await requirePermission(dependencies, request, 'editCityData');
    await changeLighting(dependencies, uid, parseRequest(lightingRequestSchema, request.body));
    response.sendStatus(204);
  });
}
