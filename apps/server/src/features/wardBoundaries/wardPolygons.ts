import type { Ring, WardOutline } from '@civic/contract';
import { wardNoCellSchema } from '../imports/cells/wardNo';
import { getExcerpt } from '../imports/files/sheet';
import { mapInSlices } from '../imports/mapInSlices';
import type { BoundaryFile, Polygon } from './readBoundaryFile';
import { simplifyRing } from './simplifyRing';

export interface WardPolygon {
  wardNo: number;
  rings: Polygon;
  simplifiedRings: Ring[];
}

/** Returns null if `wardProperty` holds a ward number in every feature. */
export function getPropertyError({ features, propertyNames }: BoundaryFile, wardProperty: string): string | null {
  const quotedName = `“${getExcerpt(wardProperty)}”`;
  if (!propertyNames.includes(wardProperty)) return `No feature has the property ${quotedName}.`;
  for (const [index, { properties }] of features.entries()) {
    const text = properties.get(wardProperty);
    if (!text) return `Feature ${index + 1} has no value for ${quotedName}.`;
    if (!wardNoCellSchema.safeParse(text).success)
      return `Feature ${index + 1} has “${getExcerpt(text)}” for ${quotedName}, which is not a ward number.`;
  }
  return null;
}

/** `wardProperty` must have passed `getPropertyError`. */
export async function buildWardPolygons({ features }: BoundaryFile, wardProperty: string): Promise<WardPolygon[]> {
  const polygonLists = await mapInSlices(features, ({ properties, polygons }) => {
    const wardNo = wardNoCellSchema.parse(properties.get(wardProperty));
    return polygons.map((rings) => ({ wardNo, rings, simplifiedRings: rings.map(simplifyRing) }));
  });
  return polygonLists.flat();
}

export function groupIntoOutlines(polygons: Omit<WardPolygon, 'rings'>[]): WardOutline[] {
  const outlinesByWardNo = new Map<number, WardOutline>();
  for (const { wardNo, simplifiedRings } of polygons) {
    const outline = outlinesByWardNo.get(wardNo) ?? { wardNo, polygons: [] };
    outline.polygons.push(simplifiedRings);
    outlinesByWardNo.set(wardNo, outline);
  }
  return [...outlinesByWardNo.values()].sort((first, second) => first.wardNo - second.wardNo);
}
