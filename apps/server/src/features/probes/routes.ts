import type { Router } from 'express';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { RequestError } from '../../http/RequestError';
import { sendJson } from '../../http/sendJson';

const probeSchema = z.object({ status: z.literal('ok') });

export function addProbeRoutes(router: Router, { database, logger }: Dependencies): void {
  router.get('/healthz', (_request, response) => sendJson(response, probeSchema, { status: 'ok' }));

  router.get('/readyz', async (_request, response) => {
    await sql`select 1`.execute(database).catch((error: unknown) => {
      logger.warn({ err: error }, 'Readiness query failed');
      throw new RequestError('serviceUnavailable', 'Database unavailable');
    });
    sendJson(response, probeSchema, { status: 'ok' });
  });
}
