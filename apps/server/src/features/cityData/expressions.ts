import { type CityFilters, convertTeluguDigits, removeJoiners } from '@civic/contract';
import { type AliasedExpression, type Expression, sql, type SqlBool } from 'kysely';
import type { Tables } from '../../database/tables';

const NON_ASCII_CASED_LETTER = /(?!\p{ASCII})\p{Cased}/u;
const TELUGU_CHARACTER = /\p{Script=Telugu}/u;

/** A hash of the row itself, so that imports and other writers have no version to maintain. */
export function buildVersionColumn(tableName: keyof Tables): AliasedExpression<string, 'version'> {
  return sql<string>`md5(${sql.table(tableName)}::text)`.as('version');
}

export function buildStatusCondition(status: CityFilters['status']): Expression<SqlBool> {
  return status ? sql`active = ${status === 'active'}` : sql`true`;
}

/** Matches the rows whose `columns` contain every word of `search`, in any order and letter case. */
export function buildSearchCondition(columns: Expression<unknown>, search = ''): Expression<SqlBool> {
  if (search === '') return sql`true`;
  const patterns = convertTeluguDigits(removeJoiners(search))
    .split(/\s+/)
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const storedText = sql`concat_ws(' ', ${columns})`;
  const text = TELUGU_CHARACTER.test(search) ? buildTeluguSearchText(storedText) : storedText;
  if (NON_ASCII_CASED_LETTER.test(search)) return sql`${text} ilike all (${patterns})`;
  // The C collation folds only A to Z, in less than half the time. Telugu has no letter case.
  return sql`lower(${text} collate "C") like all (${patterns.map((pattern) => pattern.toLowerCase())})`;
}

/** The SQL form of `convertTeluguDigits` and `removeJoiners`. */
function buildTeluguSearchText(text: Expression<unknown>): Expression<unknown> {
  return sql`translate(${text}, ${'౦౧౨౩౪౫౬౭౮౯\u200c\u200d'}, '0123456789')`;
}

/** Matches the rows that have `values` in their text columns, in any letter case. */
export function buildSameTextCondition(values: Record<string, string>): Expression<SqlBool> {
  const conditions = Object.entries(values).map(([column, text]) => sql`lower(${sql.ref(column)}) = lower(${text})`);
  return sql`${sql.join(conditions, sql` and `)}`;
}
