import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import type { Dependencies } from '../../dependencies';
import type { SensorReading } from '../../integrations/sensorFeed';
import type { Job } from '../../jobs/job';
import { storeReadings } from './queries';

const READING_RETENTION_HOURS = 15 * 24;
/** How far a sensor's clock may run ahead. A later reading would hide that sensor's next ones. */
const MAX_CLOCK_SKEW_MINUTES = 5;

export const airQualityJobs: Job[] = [
  { name: 'pollSensorFeed', schedule: '*/15 * * * *', runsAtStartup: true, run: pollSensorFeed },
];

async function pollSensorFeed(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  await storeReadings(database, await fetchValidReadings(dependencies));
  const retentionStart = subHours(clock.now(), READING_RETENTION_HOURS);
  await database.deleteFrom('sensorReadings').where('readAt', '<', retentionStart).execute();
}

/** Returns no readings if the feed is unavailable: the next poll is the retry. */
async function fetchValidReadings({ sensorFeed, clock, logger }: Dependencies): Promise<SensorReading[]> {
  try {
    const { readings, malformedCount } = await sensorFeed.fetchReadings();
    const latestValidTime = addMinutes(clock.now(), MAX_CLOCK_SKEW_MINUTES);
    const validReadings = readings.filter(({ readAt }) => readAt <= latestValidTime);
    const futureCount = readings.length - validReadings.length;
    if (malformedCount + futureCount > 0) logger.warn({ malformedCount, futureCount }, 'Sensor readings discarded');
    return validReadings;
  } catch (error) {
    logger.warn({ err: error }, 'Sensor feed unavailable');
    return [];
  }
}
