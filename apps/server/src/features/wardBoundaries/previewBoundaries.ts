import type { WardBoundaryPreview } from '@civic/contract';
import { createFileError } from '../../http/RequestError';
import { LEADING_ROW_COUNT } from '../imports/files/limits';
import { getSamples } from '../imports/files/sheet';
import { mapInSlices } from '../imports/mapInSlices';
import type { BoundaryFile } from './readBoundaryFile';
import { buildWardPolygons, getPropertyError, groupIntoOutlines } from './wardPolygons';

export async function previewBoundaries(
  file: BoundaryFile,
  chosenProperty: string | undefined,
): Promise<WardBoundaryPreview> {
  if (file.propertyNames.length === 0)
    throw createFileError('The features have no properties. Give each one its ward number.');
  const sampleFeatures = file.features.slice(0, LEADING_ROW_COUNT);
  const wardProperty = chosenProperty ?? (await suggestWardProperty(file));
  const propertyError = wardProperty === null ? null : getPropertyError(file, wardProperty);
  return {
    properties: file.propertyNames.map((name) => ({
      name,
      samples: getSamples(sampleFeatures.map(({ properties }) => properties.get(name) ?? '')),
    })),
    wardProperty,
    propertyError,
    wards: wardProperty === null || propertyError ? [] : groupIntoOutlines(await buildWardPolygons(file, wardProperty)),
  };
}

/** Returns the only property that holds ward numbers, or the only such property with "ward" in its name. */
async function suggestWardProperty(file: BoundaryFile): Promise<string | null> {
  const propertyErrors = await mapInSlices(file.propertyNames, (name) => getPropertyError(file, name));
  const usableNames = file.propertyNames.filter((_name, index) => propertyErrors[index] === null);
  const [name = null, otherName] =
    usableNames.length === 1 ? usableNames : usableNames.filter((usableName) => /ward/i.test(usableName));
  return otherName ? null : name;
}
