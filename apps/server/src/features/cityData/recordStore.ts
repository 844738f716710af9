import type { CityFilters, CityRecord, CityResource, FieldErrorCode } from '@civic/contract';
import type { Expression } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import type { AuditSubject } from './auditCityChange';

/** An error code for each invalid field, and a falsy value for each valid one. */
export type FieldChecks = Record<string, FieldErrorCode | false | null>;

/** The SQL and the rules that are particular to one of the city's lists. */
export interface RecordStore<Row extends CityRecord, Input> {
  resource: CityResource<Row, Input>;
  idSchema: z.ZodType<string>;
  /** Selects the records that match `filters`, in any order. */
  buildQuery: (dependencies: Dependencies, filters: CityFilters) => Expression<Row>;
  /** A list of expressions on the columns of `buildQuery`. Together they are unique. */
  sortKey: Expression<unknown>;
  /** Checks the rules that need the database. `record` is null for a new record. */
  checkFields: (transaction: Database, input: Input, record: Row | null) => Promise<FieldChecks>;
  insert: (transaction: Database, input: Input) => Promise<{ id: string }>;
  update: (transaction: Database, id: string, input: Input) => Promise<unknown>;
  /** Absent if the records cannot be deactivated. */
  updateActivation?: (transaction: Database, id: string, activation: { active: boolean }) => Promise<unknown>;
  getAuditSubject: (record: Row) => AuditSubject;
}
