import type { Coordinates, wardBoundariesSchema } from '@civic/contract';
import { type RawBuilder, sql } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import type { Placeholders } from '../../database/prepareQuery';
import { splitIntoBatches } from '../../database/splitIntoBatches';
import type { Dependencies } from '../../dependencies';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { lockCityData } from '../cityData/lockCityData';
import { mapInSlices } from '../imports/mapInSlices';
import { groupIntoOutlines, type WardPolygon } from './wardPolygons';

/** Where wards overlap the smaller one takes precedence, so a ward inside another needs no matching hole. */
export function buildContainingWardQuery({ lat, lng }: Placeholders<Coordinates>): RawBuilder<number | null> {
  const point = sql`point(${lng}, ${lat})`;
  return sql`(
    select ward_no from ward_polygons
    where bounds @> box(${point}) and outer_ring @> ${point} and not ${point} <@ any(holes)
    order by area(bounds), ward_no
    limit 1
  )`;
}

export async function selectWardBoundaries(database: Database): Promise<z.input<typeof wardBoundariesSchema>> {
  const rows = await database
    .selectFrom('wardPolygons')
    .select(['wardNo', 'simplifiedRings', 'importedAt'])
    .orderBy('id')
    .execute();
  return { wards: groupIntoOutlines(rows), updatedAt: rows[0]?.importedAt ?? null };
}

/** Returns the number of wards. Geocoding uses the previous boundaries until the transaction commits. */
export async function replaceWardPolygons(
  { database, clock }: Dependencies,
  actorUid: string,
  polygons: WardPolygon[],
): Promise<number> {
  const wardCount = new Set(polygons.map(({ wardNo }) => wardNo)).size;
  const importedAt = clock.now();
  const rows = await mapInSlices(polygons, ({ wardNo, rings, simplifiedRings }) => {
    const [outerRing = '', ...holes] = rings.map(formatPolygonLiteral);
    return { wardNo, outerRing, holes, simplifiedRings: JSON.stringify(simplifiedRings), importedAt };
  });
  await database.transaction().execute(async (transaction) => {
    await lockCityData(transaction);
    await transaction.deleteFrom('wardPolygons').execute();
    for (const batch of splitIntoBatches(rows)) await transaction.insertInto('wardPolygons').values(batch).execute();
    await recordAuditEvent(
      { database: transaction, clock },
      { actorUid, action: 'replaceWardBoundaries', subjectUids: [], details: { wardCount } },
    );
  });
  return wardCount;
}

function formatPolygonLiteral(ring: Coordinates[]): string {
  return `(${ring.map(({ lat, lng }) => `(${lng},${lat})`).join(',')})`;
}
