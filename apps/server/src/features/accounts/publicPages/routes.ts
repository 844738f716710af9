import { type Language, LANGUAGES, languageSchema, signInRequestSchema } from '@civic/contract';
import express, { type Request, type Router } from 'express';
import * as z from 'zod';
import type { Dependencies } from '../../../dependencies';
import { prepareErrorResponse } from '../../../http/errorHandler';
import { parseRequest } from '../../../http/parseRequest';
import { getClientAddress } from '../../../http/rateLimit';
import { MAX_BODY_BYTES, readBody } from '../../../http/readBody';
import { verifyLocalCredentials } from '../credentials';
import { eraseAccount } from '../deletion';
import { renderConfirmationPage, renderFormPage } from './deletionPages';
import { sendFont } from './fonts';
import { renderPrivacyPage } from './privacyPage';

const formSchema = signInRequestSchema.extend({ confirmation: z.literal('on') });
const enteredValuesSchema = z.object({ identifier: z.string() }).catch({ identifier: '' });

/** The privacy notice and account deletion without the app, which the app stores require. They have no script. */
export function addPublicPageRoutes(router: Router, dependencies: Dependencies): void {
  const { cityConfig, logger } = dependencies;

  router.get('/privacy', (request, response) => {
    response.send(renderPrivacyPage({ cityConfig, language: getLanguage(request) }));
  });

  router.get('/delete-account', (request, response) => {
    response.send(renderFormPage({ cityConfig, language: getLanguage(request) }, { identifier: '' }));
  });

  router.post('/delete-account', async (request, response) => {
    const context = { cityConfig, language: getLanguage(request) };
    try {
      await readBody(request, response, { parser: express.urlencoded(), maxBytes: MAX_BODY_BYTES });
      const { identifier, password } = parseRequest(formSchema, request.body);
      const attempt = { identifier, password, clientAddress: getClientAddress(request) };
      await eraseAccount(dependencies, await verifyLocalCredentials(dependencies, attempt));
      response.send(renderConfirmationPage(context));
    } catch (error) {
      const { code: errorCode } = prepareErrorResponse(logger, response, error);
      response.send(renderFormPage(context, { ...enteredValuesSchema.parse(request.body), errorCode }));
    }
  });

  router.get('/fonts/:fileName', sendFont);
}

/** Returns the `language` query parameter, else the browser's preference, else English. */
function getLanguage(request: Request): Language {
  return languageSchema.catch('en').parse(request.query.language ?? request.acceptsLanguages(...LANGUAGES));
}
