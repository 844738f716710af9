import {
  airQualitySchema,
  coordinatesQuerySchema,
  findNearestSensor,
  MAX_READING_AGE_HOURS,
  sensorSummaryListSchema,
} from '@civic/contract';
import { subHours } from 'date-fns/subHours';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireUser } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { selectNearestSensors, selectSensorSummaries } from './queries';

export function addAirQualityRoutes(router: Router, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  router.get('/air-quality', async (request, response) => {
    await requireUser(dependencies, request);
    const origin = parseRequest(coordinatesQuerySchema, request.query);
    const now = clock.now();
    const sensors = await selectNearestSensors(database, {
      ...origin,
      recentSince: subHours(now, MAX_READING_AGE_HOURS),
    });
    const match = findNearestSensor(sensors, origin, now);
    // A summary holds both a sensor's and a reading's fields. The schema selects those of each.
    sendJson(response, airQualitySchema, {
      sensor: match?.sensor ?? null,
      reading: match?.isRecent ? match.sensor : null,
      alternative: match?.alternative ? { sensor: match.alternative, reading: match.alternative } : null,
    });
  });

  router.get('/air-quality/sensors', async (request, response) => {
    await requireUser(dependencies, request);
    sendJson(response, sensorSummaryListSchema, { items: await selectSensorSummaries(database, {}), nextCursor: null });
  });
}
