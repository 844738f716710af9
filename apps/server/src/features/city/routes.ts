import {
  areaListSchema,
  categoryListSchema,
  cityConfigSchema,
  coordinatesQuerySchema,
  geocodeResultSchema,
} from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireUser } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { findAddress } from './geocoding';
import { selectAreas, selectCategories } from './queries';

export function addCityRoutes(router: Router, dependencies: Dependencies): void {
  const { database, cityConfig } = dependencies;

  router.get('/config', (_request, response) => sendJson(response, cityConfigSchema, cityConfig));

  router.get('/areas', async (_request, response) => {
    sendJson(response, areaListSchema, { items: await selectAreas(database), nextCursor: null });
  });

  router.get('/categories', async (request, response) => {
    await requireUser(dependencies, request);
    sendJson(response, categoryListSchema, { items: await selectCategories(database), nextCursor: null });
  });

  router.get('/geocode', async (request, response) => {
    await requireUser(dependencies, request);
    const match = await findAddress(database, parseRequest(coordinatesQuerySchema, request.query));
    sendJson(response, geocodeResultSchema, {
      address: match && { formatted: match.address, suburb: `Ward ${match.wardNo}`, postcode: match.postcode },
      areaId: match?.areaId ?? null,
      wardNo: match?.wardNo ?? null,
    });
  });
}
