import { AQI_TREND_HOURS, CITY_TIME_ZONE, type Coordinates, POLLUTANTS } from '@civic/contract';
import type { SelectQueryBuilder } from 'kysely';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { buildSquaredDistance } from '../../database/distance';
import { type Placeholders, prepareJsonQuery, prepareQuery } from '../../database/prepareQuery';
import { splitIntoBatches } from '../../database/splitIntoBatches';
import type { Tables } from '../../database/tables';
import type { SensorReading } from '../../integrations/sensorFeed';
import type { SensorSummaryRow } from './tables';

function buildSummaryQuery(
  database: Database,
): SelectQueryBuilder<Tables, 'sensorSummaries' | 'sensorReadings', SensorSummaryRow> {
  return (
    database
      .selectFrom('sensorSummaries')
      .innerJoin('sensorReadings', (join) =>
        join
          .onRef('sensorReadings.sensorId', '=', 'sensorSummaries.sensorId')
          .onRef('sensorReadings.readAt', '=', 'sensorSummaries.readAt'),
      )
      .select(['sensorReadings.sensorId', 'sensorReadings.readAt', 'name', 'lat', 'lng', 'aqi', ...POLLUTANTS])
      // pg parses JSON several times faster than an array.
      .select(sql<SensorSummaryRow['hourlyAqi']>`to_json(hourly_aqi)`.as('hourlyAqi'))
  );
}

export const selectSensorSummaries = prepareJsonQuery((database) =>
  buildSummaryQuery(database).orderBy('sensorReadings.sensorId'),
);

/** Returns the nearest sensor that has a reading after `recentSince`, and the nearest that has none. */
export const selectNearestSensors = prepareQuery(
  (database, { recentSince, ...origin }: Placeholders<Coordinates & { recentSince: Date }>) => {
    const nearestSensor = buildSummaryQuery(database).orderBy(buildSquaredDistance(origin)).limit(sql.lit(1));
    return database
      .selectFrom(nearestSensor.where('sensorSummaries.readAt', '>', recentSince).as('recent'))
      .selectAll()
      .unionAll(
        database.selectFrom(nearestSensor.where('sensorSummaries.readAt', '<=', recentSince).as('stale')).selectAll(),
      );
  },
);

/** Stores the readings that are new, and updates each sensor's summary. */
export async function storeReadings(database: Database, readings: SensorReading[]): Promise<void> {
  for (const batch of splitIntoBatches(readings)) {
    await database
      .insertInto('sensorReadings')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await updateSensorSummaries(database);
}

async function updateSensorSummaries(database: Database): Promise<void> {
  await sql`
    with latest as (
      select sensor_id, max(read_at) as read_at, date_trunc('hour', max(read_at), ${CITY_TIME_ZONE}) as hour_start
      from sensor_readings
      group by sensor_id
    )
    insert into sensor_summaries (sensor_id, read_at, hourly_aqi)
    select sensor_id, read_at, array(
      select round(avg(reading.aqi))
      from generate_series(${1 - AQI_TREND_HOURS}, 0) as hour_offset
      left join sensor_readings as reading
        on reading.sensor_id = latest.sensor_id
        and reading.read_at >= latest.hour_start + make_interval(hours => hour_offset)
        and reading.read_at < latest.hour_start + make_interval(hours => hour_offset + 1)
      group by hour_offset
      order by hour_offset
    )
    from latest
    order by sensor_id -- Concurrent runs lock the rows in the same order.
    on conflict (sensor_id) do update set read_at = excluded.read_at, hourly_aqi = excluded.hourly_aqi
  `.execute(database);
}
