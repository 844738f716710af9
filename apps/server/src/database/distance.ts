import type { BoundingBox, Coordinates } from '@civic/contract';
import type { SqlBool } from 'kysely';
import { type RawBuilder, sql } from 'kysely';
import type { Placeholders } from './prepareQuery';

/** A sort key for rows with `lat` and `lng`. It measures on a flat map, so it can swap rows that are about equally far. */
export function buildSquaredDistance({ lat, lng }: Coordinates | Placeholders<Coordinates>): RawBuilder<number> {
  return sql`((lat - ${lat}) ^ 2 + ((lng - ${lng}) * cosd(${lat})) ^ 2)`;
}

export function buildBoxCondition({ south, west, north, east }: Placeholders<BoundingBox>): RawBuilder<SqlBool> {
  return sql`lat between ${south} and ${north} and lng between ${west} and ${east}`;
}
