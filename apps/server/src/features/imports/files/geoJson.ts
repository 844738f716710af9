import { MAX_IMPORT_ROW_COUNT } from '@civic/contract';
import * as z from 'zod';
import { createFileError } from '../../../http/RequestError';
import { mapInSlices } from '../mapInSlices';
import { createColumnLimitError, createRowLimitError, MAX_COLUMN_COUNT } from './limits';
import { parseJson } from './parseJson';
import { normalizeCell, type SheetRow } from './sheet';

export const GEOMETRY_HEADINGS = { lat: 'Latitude of the point', lng: 'Longitude of the point' };

/** Drops the altitude. */
export const positionSchema = z.tuple([z.number(), z.number()], z.unknown()).transform(([lng, lat]) => ({ lat, lng }));

const pointSchema = z.union([
  z.object({ type: z.literal('Point'), coordinates: positionSchema }).transform(({ coordinates }) => coordinates),
  // Layers that come from a shapefile store each point like this.
  z
    .object({ type: z.literal('MultiPoint'), coordinates: z.tuple([positionSchema]) })
    .transform(({ coordinates }) => coordinates[0]),
]);

const featureListSchema = z.union([
  z.object({ features: z.array(z.unknown()) }).transform(({ features }) => features),
  z.looseObject({ type: z.literal('Feature') }).transform((feature) => [feature]),
]);
const featureSchema = z
  .object({ properties: z.record(z.string(), z.unknown()).catch({}), geometry: z.unknown().optional() })
  .catch({ properties: {} });

export interface Feature {
  properties: Map<string, string>;
  geometry: unknown;
}

/** Returns the features with their properties as text. The caller validates the geometries. */
export async function readFeatures(text: string): Promise<{ features: Feature[]; propertyNames: string[] }> {
  const json = parseJson(text);
  if (json === undefined)
    throw createFileError('This file is not valid JSON. Export it again as GeoJSON from the program that made it.');
  const items = featureListSchema.safeParse(json).data;
  if (!items?.length) throw createFileError('This file has no GeoJSON features. Export the layer as GeoJSON.');
  if (items.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();

  const propertyNames = new Set<string>();
  const features = await mapInSlices(items, (item) => {
    const { properties, geometry } = featureSchema.parse(item);
    for (const name of Object.keys(properties)) propertyNames.add(name);
    if (propertyNames.size > MAX_COLUMN_COUNT) throw createColumnLimitError();
    return {
      geometry,
      properties: new Map(Object.entries(properties).map(([name, value]) => [name, formatValue(value)])),
    };
  });
  return { features, propertyNames: [...propertyNames] };
}

/** Returns a header and one row for each feature. */
export async function readPointFeatures(text: string): Promise<SheetRow[]> {
  const { features, propertyNames } = await readFeatures(text);
  const rows = await mapInSlices(features, ({ properties, geometry }, index) => {
    const point = pointSchema.safeParse(geometry).data;
    return {
      rowNumber: index + 1,
      cells: [
        formatValue(point?.lat),
        formatValue(point?.lng),
        ...propertyNames.map((name) => properties.get(name) ?? ''),
      ],
      error: geometry && !point ? 'This feature is not a single point. Export a layer of points.' : undefined,
    };
  });
  return [{ rowNumber: 1, cells: [GEOMETRY_HEADINGS.lat, GEOMETRY_HEADINGS.lng, ...propertyNames] }, ...rows];
}

/** Nested objects and lists count as empty. */
function formatValue(value: unknown): string {
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  return typeof value === 'string' ? normalizeCell(value) : '';
}
