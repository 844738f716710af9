import type { Poi } from '@civic/contract';
import type { Generated } from 'kysely';

export interface PoiTables {
  pois: Omit<Poi, 'id'> & {
    id: Generated<string>;
    nameTelugu: Generated<string>;
    detailsTelugu: Generated<string>;
    active: Generated<boolean>;
  };
}
