import { areaInputSchema, createAreaId, getDistanceM } from '@civic/contract';
import type { Dependencies } from '../../../dependencies';
import { selectAreas } from '../../city/queries';
import type { AreaRow } from '../../city/tables';
import { enqueueWifiMetricRefresh } from '../../dashboard/jobs';
import { createCellSchema } from '../cells/cellSchema';
import { createPositionSchema } from '../cells/coordinates';
import { restoreDigits } from '../cells/numbers';
import { wardNoCellSchema } from '../cells/wardNo';
import { getFieldProblems, type Importer, joinKey } from '../rows/importer';
import { upsertRecords } from './upsertRecords';

/** An area's name is unique. A row this far from the stored area and in another ward describes a second area. */
const MAX_CORRECTION_DISTANCE_M = 3_000;

type ImportedArea = Partial<AreaRow> & Pick<AreaRow, 'name' | 'locality' | 'wardNo' | 'lat' | 'lng'>;

const cellsSchema = areaInputSchema
  .omit({ lat: true, lng: true })
  .extend({ wardNo: wardNoCellSchema, postcode: createCellSchema(restoreDigits).pipe(areaInputSchema.shape.postcode) })
  .partial({ nameTelugu: true, localityTelugu: true, postcode: true });

export async function createAreaImporter(dependencies: Dependencies): Promise<Importer<ImportedArea, AreaRow>> {
  const storedRecords = await selectAreas(dependencies.database);
  const storedAreasById = new Map(storedRecords.map((area) => [area.id, area]));
  const takenIds = new Set(storedAreasById.keys());
  return {
    rowSchema: cellsSchema.and(createPositionSchema(storedRecords)),
    storedRecords,
    getKey: ({ name }) => joinKey(name),
    keyDescription: { fieldName: 'name', text: 'name' },
    buildRecord(row, storedArea) {
      if (storedArea) return { ...storedArea, ...row };
      const id = createAreaId(row.name, takenIds);
      takenIds.add(id);
      return { id, nameTelugu: '', localityTelugu: '', postcode: '', ...row };
    },
    checkRecord(area) {
      const storedArea = storedAreasById.get(area.id);
      // A new area needs the fields that the row of a stored one may leave empty.
      if (!storedArea) return getFieldProblems(areaInputSchema.safeParse(area).error);
      if (area.wardNo === storedArea.wardNo || getDistanceM(area, storedArea) <= MAX_CORRECTION_DISTANCE_M) return [];
      const message = `is already the name of an area in Ward ${storedArea.wardNo}, far from here. Use another name, or edit that area to move it.`;
      return [{ fieldName: 'name', message }];
    },
    async saveRecords(areas) {
      await upsertRecords(dependencies.database, 'areas', areas);
      await enqueueWifiMetricRefresh(dependencies);
    },
  };
}
