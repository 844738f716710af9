import { formatCoordinates, getDistanceM, type Poi, poiInputSchema, type PoiKind } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../../dependencies';
import { selectAreas } from '../../city/queries';
import { enqueueWifiMetricRefresh } from '../../dashboard/jobs';
import { activeCellSchema } from '../cells/cellSchema';
import { createPositionSchema } from '../cells/coordinates';
import { type Importer, joinKey } from '../rows/importer';
import { upsertRecords } from './upsertRecords';

/** Farther apart, two places with one name, such as "Public toilet", are two places. */
const MAX_CORRECTION_DISTANCE_M = 250;

type StoredPoi = Poi & { active: boolean };
type ImportedPoi = Partial<StoredPoi> & Pick<StoredPoi, 'name' | 'lat' | 'lng'>;

export async function createPoiImporter(
  dependencies: Dependencies,
  kind: PoiKind,
): Promise<Importer<ImportedPoi, StoredPoi>> {
  const { database } = dependencies;
  return {
    rowSchema: poiInputSchema
      .pick({ name: true, details: true })
      .partial({ details: true })
      .extend({ active: activeCellSchema })
      .and(createPositionSchema(await selectAreas(database))),
    storedRecords: await database
      .selectFrom('pois')
      .selectAll()
      .where('kind', '=', kind)
      .orderBy('active')
      .orderBy('id')
      .execute(),
    getKey: (poi) => joinKey(poi.name, formatCoordinates(poi)),
    keyDescription: { fieldName: 'name', text: 'name and position' },
    getPartialKey: ({ name }) => joinKey(name),
    isCorrection: (row, storedPoi) => getDistanceM(row, storedPoi) <= MAX_CORRECTION_DISTANCE_M,
    buildRecord: (row, storedPoi) => ({ id: randomUUID(), kind, details: '', active: true, ...storedPoi, ...row }),
    async saveRecords(pois) {
      await upsertRecords(database, 'pois', pois);
      if (kind === 'wifi') await enqueueWifiMetricRefresh(dependencies);
    },
  };
}
