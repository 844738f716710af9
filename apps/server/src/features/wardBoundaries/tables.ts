import type { Ring } from '@civic/contract';
import type { GeneratedAlways, JSONColumnType } from 'kysely';

export interface WardBoundaryTables {
  /** A ward has one row for each of its separate parts. In PostgreSQL's geometric types, x is the longitude. */
  wardPolygons: {
    id: GeneratedAlways<number>;
    wardNo: number;
    outerRing: string;
    holes: string[];
    bounds: GeneratedAlways<string>;
    /** For drawing only. */
    simplifiedRings: JSONColumnType<Ring[]>;
    importedAt: Date;
  };
}
