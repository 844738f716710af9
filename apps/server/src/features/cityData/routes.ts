import {
  binOfficerListSchema,
  cityListQuerySchema,
  type CityRecord,
  createCityPageSchema,
  recordActivationSchema,
  recordVersionSchema,
} from '@civic/contract';
import type { Router } from 'express';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { requirePermission } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { addFigureRoutes } from './figureRoutes';
import { getRecord, selectRecordPage } from './queries';
import type { RecordStore } from './recordStore';
import { createRecord, setRecordActive, updateRecord } from './saveRecord';
import { areaStore } from './stores/areaStore';
import { binStore, selectBinOfficers } from './stores/binStore';
import { categoryStore } from './stores/categoryStore';
import { contactStore } from './stores/contactStore';
import { poiStore } from './stores/poiStore';

export function addCityDataRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/staff/bin-officers', async (request, response) => {
    await requirePermission(dependencies, request, 'editCityData');
    const items = await selectBinOfficers(dependencies.database);
    sendJson(response, binOfficerListSchema, { items, nextCursor: null });
  });

  addRecordRoutes(router, dependencies, binStore);
  addRecordRoutes(router, dependencies, poiStore);
  addRecordRoutes(router, dependencies, contactStore);
  addRecordRoutes(router, dependencies, areaStore);
  addRecordRoutes(router, dependencies, categoryStore);
  addFigureRoutes(router, dependencies);
}

function addRecordRoutes<Row extends CityRecord, Input>(
  router: Router,
  dependencies: Dependencies,
  store: RecordStore<Row, Input>,
): void {
  const { resource, idSchema, updateActivation } = store;
  const { path, recordSchema, inputSchema } = resource;
  const querySchema = cityListQuerySchema.extend({ cursor: idSchema.optional() });
  const pageSchema = createCityPageSchema(recordSchema);
  const paramsSchema = z.object({ id: idSchema });

  router.get(path, async (request, response) => {
    await requirePermission(dependencies, request, 'editCityData');
    const query = parseRequest(querySchema, request.query);
    sendJson(response, pageSchema, await selectRecordPage(dependencies, store, query));
  });

  router.post(path, async (request, response) => {
    const { uid: actorUid } = await requirePermission(dependencies, request, 'editCityData');
    const input = parseRequest(inputSchema, request.body);
    const record = await createRecord(dependencies, store, { actorUid, input });
    sendJson(response.status(201), recordSchema, record);
  });

  router.get(`${path}/:id`, async (request, response) => {
    await requirePermission(dependencies, request, 'editCityData');
    const { id } = parseRequest(paramsSchema, request.params);
    sendJson(response, recordSchema, await getRecord(dependencies, store, id));
  });

  router.put(`${path}/:id`, async (request, response) => {
    const { uid: actorUid } = await requirePermission(dependencies, request, 'editCityData');
    const { id } = parseRequest(paramsSchema, request.params);
    const { version } = parseRequest(recordVersionSchema, request.body);
    const input = parseRequest(inputSchema, request.body);
    sendJson(response, recordSchema, await updateRecord(dependencies, store, { actorUid, id, version, input }));
  });

  if (updateActivation) {
    router.put(`${path}/:id/active`, async (request, response) => {
      const { uid: actorUid } = await requirePermission(dependencies, request, 'editCityData');
      const { id } = parseRequest(paramsSchema, request.params);
      const { active } = parseRequest(recordActivationSchema, request.body);
      const record = await setRecordActive(dependencies, { ...store, updateActivation }, { actorUid, id, active });
      sendJson(response, recordSchema, record);
    });
  }
}
