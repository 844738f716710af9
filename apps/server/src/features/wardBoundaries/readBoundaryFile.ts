import { type Coordinates, getPositionError } from '@civic/contract';
import { isUtf8 } from 'node:buffer';
import * as z from 'zod';
import { createFileError } from '../../http/RequestError';
import { type Feature, positionSchema, readFeatures } from '../imports/files/geoJson';
import { mapInSlices } from '../imports/mapInSlices';

const EXPORT_ADVICE = 'Export the layer as GeoJSON in WGS 84 (EPSG:4326).';

/** The outer ring, followed by the holes. */
export type Polygon = Coordinates[][];

export interface BoundaryFile {
  features: { properties: Feature['properties']; polygons: Polygon[] }[];
  propertyNames: string[];
}

const polygonSchema = z.array(z.array(positionSchema).min(3)).min(1);
const surfaceSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: polygonSchema.transform((polygon) => [polygon]) }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
  ])
  .transform(({ coordinates }) => coordinates);
/** Conversion from KML puts a ward's parts in a GeometryCollection. */
const geometrySchema = surfaceSchema.or(
  z.object({ geometries: z.array(surfaceSchema).min(1) }).transform(({ geometries }) => geometries.flat()),
);

/** Throws unless every feature of `upload` is a polygon, and one of them lies in the city that `areas` cover. */
export async function readBoundaryFile(upload: Buffer, areas: Coordinates[]): Promise<BoundaryFile> {
  if (!isUtf8(upload)) throw createFileError(`This file is not UTF-8 text. ${EXPORT_ADVICE}`);
  const file = await readFeatures(new TextDecoder().decode(upload));
  const features = await mapInSlices(file.features, ({ properties, geometry }, index) => ({
    properties,
    polygons: parseGeometry(geometry, index + 1),
  }));

  const positionErrors = await mapInSlices(features, ({ polygons }) => {
    const firstVertex = polygons[0]?.[0]?.[0];
    return firstVertex && getPositionError(areas, firstVertex);
  });
  if (positionErrors.includes('swappedCoordinates')) {
    throw createFileError(
      `This file has latitude and longitude swapped: GeoJSON puts the longitude first. ${EXPORT_ADVICE}`,
    );
  }
  // A new ward may lie beyond the known areas, so one ward in the city is enough.
  if (!positionErrors.includes(null))
    throw createFileError('These boundaries are outside the city. Check that this is the right file.');
  return { features, propertyNames: file.propertyNames };
}

function parseGeometry(geometry: unknown, featureNumber: number): Polygon[] {
  const polygons = geometrySchema.safeParse(geometry).data;
  if (!polygons)
    throw createFileError(`Feature ${featureNumber} is not a polygon. Export only the wards’ outlines, as polygons.`);
  const isProjected = polygons
    .flat()
    .some((ring) => ring.some(({ lat, lng }) => Math.abs(lat) > 90 || Math.abs(lng) > 180));
  if (isProjected)
    throw createFileError(`The coordinates of feature ${featureNumber} are not in degrees. ${EXPORT_ADVICE}`);
  return polygons;
}
