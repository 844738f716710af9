import {
  changeEmailRequestSchema,
  deleteAccountRequestSchema,
  languageRequestSchema,
  profileRequestSchema,
  userSchema,
} from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireRole, requireUser } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { confirmPassword } from './credentials';
import { eraseAccount } from './deletion';
import { replaceEmail, saveLanguage, saveProfile } from './profile';

export function addProfileRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/me', async (request, response) => {
    sendJson(response, userSchema, await requireUser(dependencies, request));
  });

  router.post('/me/profile', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    const body = parseRequest(profileRequestSchema, request.body);
    sendJson(response, userSchema, await saveProfile(dependencies, uid, body));
  });

  router.post('/me/language', async (request, response) => {
    const { uid } = await requireUser(dependencies, request);
    const body = parseRequest(languageRequestSchema, request.body);
    sendJson(response, userSchema, await saveLanguage(dependencies, uid, body));
  });

  router.post('/auth/change-email', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    const body = parseRequest(changeEmailRequestSchema, request.body);
    sendJson(response, userSchema, await replaceEmail(dependencies, uid, body));
  });

  router.post('/auth/delete-account', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    const { password } = parseRequest(deleteAccountRequestSchema, request.body);
    await eraseAccount(dependencies, await confirmPassword(dependencies, { uid, password, fieldName: 'password' }));
    response.sendStatus(204);
  });
}
