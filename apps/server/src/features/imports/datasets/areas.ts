import { areaInputSchema, createAreaId, getDistanceM } from '@civic/contract';
import type { Dependencies } from '../../../dependencies';
import { selectAreas } from '../../city/queries';
import type { AreaRow } from '../../city/tables';
import { createSpellingResolver } from '../../cityData/spelling';
import { enqueueWifiMetricRefresh } from '../../dashboard/jobs';
import { createCellSchema } from '../cells/cellSchema';
import { createPositionSchema, isSamePosition } from '../cells/coordinates';
import { restoreDigits } from '../cells/numbers';
import { wardNoCellSchema } from '../cells/wardNo';
import { getFieldProblems, type Importer, joinKey } from '../rows/importer';
import { describePossibleChange } from '../rows/messages';
import { upsertRecords } from './upsertRecords';

/** Farther apart, areas with one name in two wards are two areas. */
const MAX_CORRECTION_DISTANCE_M = 3_000;

type ImportedArea = Partial<AreaRow> & Pick<AreaRow, 'name' | 'locality' | 'wardNo' | 'lat' | 'lng'>;

const cellsSchema = areaInputSchema
  .omit({ lat: true, lng: true })
  .extend({ wardNo: wardNoCellSchema, postcode: createCellSchema(restoreDigits).pipe(areaInputSchema.shape.postcode) })
  .partial({ nameTelugu: true, localityTelugu: true, postcode: true });

export async function createAreaImporter(dependencies: Dependencies): Promise<Importer<ImportedArea, AreaRow>> {
  const storedRecords = await selectAreas(dependencies.database);
  const existingIds = new Set(storedRecords.map(({ id }) => id));
  const resolveLocality = createSpellingResolver(storedRecords.map(({ locality }) => locality));

  return {
    rowSchema: cellsSchema.and(createPositionSchema(storedRecords)),
    storedRecords,
    getKey: ({ name, wardNo }) => joinKey(name, wardNo),
    keyDescription: { fieldName: 'name', text: 'name and ward' },
    partialMatcher: {
      getKeys: ({ name }) => [joinKey(name)],
      isSameRecord: isSamePosition,
      isAmbiguous: (row, storedArea) => getDistanceM(row, storedArea) <= MAX_CORRECTION_DISTANCE_M,
      describeAmbiguity: ({ wardNo }) => describePossibleChange(`area in Ward ${wardNo}`),
    },
    buildRecord(row, storedArea) {
      const locality = resolveLocality(row.locality, storedArea?.locality);
      if (storedArea) return { ...storedArea, ...row, locality };
      const id = createAreaId(row.name, existingIds);
      existingIds.add(id);
      return { id, nameTelugu: '', localityTelugu: '', postcode: '', ...row, locality };
    },
    // A new area needs the fields that the row of a stored one may leave empty.
    checkRecord: (area) => getFieldProblems(areaInputSchema.safeParse(area).error),
    async saveRecords(areas) {
      await upsertRecords(dependencies.database, 'areas', areas);
      await enqueueWifiMetricRefresh(dependencies);
    },
  };
}
