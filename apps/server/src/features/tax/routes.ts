import {
  assessmentKeySchema,
  assessmentOwnerSchema,
  idParamsSchema,
  taxAccountSchema,
  taxSummarySchema,
} from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireRole } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { addTaxAccount, lookUpAssessment, markTaxAccountDeleted, unmarkTaxAccountDeleted } from './accounts';
import { loadTaxSummary } from './summary';

export function addTaxRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/tax-accounts/lookup', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    const key = parseRequest(assessmentKeySchema, request.body);
    const { ownerName } = await lookUpAssessment(dependencies, uid, key);
    sendJson(response, assessmentOwnerSchema, { ...key, ownerName });
  });

  router.post('/tax-accounts', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    const account = await addTaxAccount(dependencies, uid, parseRequest(assessmentKeySchema, request.body));
    sendJson(response.status(201), taxAccountSchema, account);
  });

  router.get('/tax-accounts/summary', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    sendJson(response, taxSummarySchema, await loadTaxSummary(dependencies, uid));
  });

  router.post('/tax-accounts/:id/delete', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    await markTaxAccountDeleted(dependencies, uid, parseRequest(idParamsSchema, request.params).id);
    response.status(204).end();
  });

  router.post('/tax-accounts/:id/restore', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    await unmarkTaxAccountDeleted(dependencies, uid, parseRequest(idParamsSchema, request.params).id);
    response.status(204).end();
  });
}
