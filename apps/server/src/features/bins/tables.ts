import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface BinTables {
  bins: {
    /** Printed on the label, such as "18-032". */
    id: string;
    /** `id` in upper case, without separators or a "Bin" prefix. */
    idKey: GeneratedAlways<string>;
    qrPayload: string;
    wardNo: number;
    lat: number;
    lng: number;
    officerUid: string | null;
    active: Generated<boolean>;
  };
}

export type BinRow = Selectable<BinTables['bins']>;
