import {
  columnMappingSchema,
  exportParamsSchema,
  IMPORT_FIELDS,
  importParamsSchema,
  importQuerySchema,
  importResultSchema,
} from '@civic/contract';
import { stringify } from 'csv-stringify/sync';
import type { Router } from 'express';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { requirePermission } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { readUpload } from '../../http/readUpload';
import { sendJson } from '../../http/sendJson';
import { buildExport } from './buildExport';
import { IMPORT_UPLOAD } from './files/limits';
import { parseJson } from './files/parseJson';
import { runImport } from './runImport';

const choicesSchema = z.object({
  sheet: z.string().optional(),
  mapping: z.string().transform(parseJson).pipe(columnMappingSchema).optional(),
});

export function addImportRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/staff/imports/:dataset/template', async (request, response) => {
    await requirePermission(dependencies, request, 'editCityData');
    const { dataset } = parseRequest(importParamsSchema, request.params);
    const headings = IMPORT_FIELDS[dataset].map(({ label }) => label);
    // The byte-order mark makes Excel open the file as UTF-8, and save it so.
    response
      .attachment(`${dataset}-template.csv`)
      .send(stringify([headings], { bom: true, record_delimiter: 'windows' }));
  });

  router.get('/staff/imports/:dataset/export', async (request, response) => {
    await requirePermission(dependencies, request, 'editCityData');
    const { dataset } = parseRequest(exportParamsSchema, request.params);
    const csv = await buildExport(dependencies.database, dataset);
    response.attachment(`${dataset}.csv`).send(csv);
  });

  router.post('/staff/imports/:dataset', async (request, response) => {
    const { uid } = await requirePermission(dependencies, request, 'editCityData');
    const { dataset } = parseRequest(importParamsSchema, request.params);
    const { dryRun } = parseRequest(importQuerySchema, request.query);
    const file = await readUpload(request, response, IMPORT_UPLOAD);
    const choices = parseRequest(choicesSchema, request.body);
    const result = await runImport(dependencies, { actorUid: uid, dataset, file, choices, isDryRun: dryRun });
    sendJson(response, importResultSchema, result);
  });
}
