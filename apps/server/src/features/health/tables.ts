import type { Symptom } from '@civic/contract';
import type { ColumnType, GeneratedAlways } from 'kysely';

export interface HealthTables {
  healthUpdates: {
    /** The client's idempotency key. */
    id: string;
    sequenceNo: GeneratedAlways<string>;
    uid: string;
    age: number;
    symptoms: Symptom[];
    otherSymptom: string | null;
    quarantineStart: ColumnType<Date, string>;
    updatedAt: Date;
    /** True for exactly one entry of each user. */
    isLatest: boolean;
    hasBreathlessness: GeneratedAlways<boolean>;
  };
}
