import { changePasswordRequestSchema, forgotPasswordRequestSchema, resetPasswordRequestSchema } from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireSessionToken, requireUser } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { enforceRateLimit, getClientAddress } from '../../http/rateLimit';
import { queueResetMail, redeemResetCode } from './passwordReset';
import { replacePassword } from './profile';
import { ACCOUNT_LIMITS, ADDRESS_LIMITS } from './rateLimits';

export function addPasswordRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/auth/forgot', async (request, response) => {
    const { email } = parseRequest(forgotPasswordRequestSchema, request.body);
    await enforceRateLimit(dependencies, ADDRESS_LIMITS.resetRequest, getClientAddress(request));
    await enforceRateLimit(dependencies, ACCOUNT_LIMITS.resetRequest, email);
    await enforceRateLimit(dependencies, ACCOUNT_LIMITS.dailyResetRequest, email);
    await queueResetMail(dependencies, email);
    response.sendStatus(204);
  });

  router.post('/auth/reset', async (request, response) => {
    const body = parseRequest(resetPasswordRequestSchema, request.body);
    await enforceRateLimit(dependencies, ADDRESS_LIMITS.resetAttempt, getClientAddress(request));
    await enforceRateLimit(dependencies, ACCOUNT_LIMITS.resetAttempt, body.email);
    await redeemResetCode(dependencies, body);
    response.sendStatus(204);
  });

  router.post('/auth/change-password', async (request, response) => {
    const { uid } = await requireUser(dependencies, request);
    const body = parseRequest(changePasswordRequestSchema, request.body);
    await replacePassword(dependencies, { uid, token: requireSessionToken(request) }, body);
    response.sendStatus(204);
  });
}
