import {
  type CatalogPoi,
  type Coordinates,
  formatCoordinates,
  getDistanceM,
  poiInputSchema,
  type PoiKind,
} from '@civic/contract';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../../dependencies';
import { selectAreas } from '../../city/queries';
import { enqueueWifiMetricRefresh } from '../../dashboard/jobs';
import { activeCellSchema } from '../cells/cellSchema';
import { createPositionSchema, isSamePosition } from '../cells/coordinates';
import { type Importer, joinKey } from '../rows/importer';
import { describePossibleChange } from '../rows/messages';
import { upsertRecords } from './upsertRecords';

/** Farther apart, two places with one name, such as "Public toilet", are two places. */
const MAX_CORRECTION_DISTANCE_M = 250;
/** The corners of a square that is wider than MAX_CORRECTION_DISTANCE_M and narrower than a grid cell. */
const CORNER_OFFSETS_DEGREES = [-0.002, 0.002];
const NEW_POI_DEFAULTS = { nameTelugu: '', details: '', detailsTelugu: '', active: true };

type StoredPoi = CatalogPoi & { active: boolean };
type ImportedPoi = Partial<StoredPoi> & Pick<StoredPoi, 'name' | 'lat' | 'lng'>;

export async function createPoiImporter(
  dependencies: Dependencies,
  kind: PoiKind,
): Promise<Importer<ImportedPoi, StoredPoi>> {
  const { database } = dependencies;
  return {
    rowSchema: poiInputSchema
      .pick({ name: true, nameTelugu: true, details: true, detailsTelugu: true })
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
    partialMatcher: {
      getKeys: (poi) => getGridCells(poi).map((cell) => joinKey(poi.name, cell)),
      isSameRecord: isSamePosition,
      isAmbiguous: (row, storedPoi) => storedPoi.active && getDistanceM(row, storedPoi) <= MAX_CORRECTION_DISTANCE_M,
      describeAmbiguity: (storedPoi) => describePossibleChange(`place at ${formatCoordinates(storedPoi)}`),
    },
    buildRecord: (row, storedPoi) => ({ id: randomUUID(), kind, ...NEW_POI_DEFAULTS, ...storedPoi, ...row }),
    async saveRecords(pois) {
      await upsertRecords(database, 'pois', pois);
      if (kind === 'wifi') await enqueueWifiMetricRefresh(dependencies);
    },
  };
}

/** Nearby places share one of these cells of 0.01°, which saves comparing a row with every place of its name. */
function getGridCells({ lat, lng }: Coordinates): string[] {
  const cells = CORNER_OFFSETS_DEGREES.flatMap((latOffset) =>
    CORNER_OFFSETS_DEGREES.map((lngOffset) => `${(lat + latOffset).toFixed(2)} ${(lng + lngOffset).toFixed(2)}`),
  );
  return [...new Set(cells)];
}
