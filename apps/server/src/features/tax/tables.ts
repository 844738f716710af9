import type { BillLine, TaxType } from '@civic/contract';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface TaxTables {
  taxAccounts: {
    id: Generated<string>;
    sequenceNo: GeneratedAlways<string>;
    uid: string;
    type: TaxType;
    assessmentNo: string;
    ownerName: string;
    addedAt: Date;
    /** Set while a deleted account can still be restored. */
    deletedAt: Date | null;
  };
  /** These are the types of a row that is selected as JSON. pg parses bare numeric and date columns differently. */
  billSnapshots: {
    accountId: string;
    outstanding: number;
    dueDate: string | null;
    lines: JSONColumnType<BillLine[]>;
    fetchedAt: string;
  };
}
