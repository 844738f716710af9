import { convertTeluguDigits, mobileSchema, removeJoiners } from '@civic/contract';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';

/**
 * The text that `users_search_index` indexes. People differ in where they put a name's spaces, punctuation and
 * zero-width joiners ("Srinivasa Rao", "Srinivasarao"), so it has none.
 */
const SEARCH_TEXT = sql`(translate(lower(users.name), ' .''’-\u200c\u200d', '') || ' ' || coalesce(users.mobile, ''))`;
const COUNTRY_PREFIX = /^\+91/;
const TERM = /[\p{L}\p{M}]+|\d+/gu;

/** Matches the `users` whose name or mobile number contains every term of `search`, in any order and letter case. */
export function buildResidentCondition(search: string): Expression<SqlBool> {
  // The trigrams let the index find the candidates. A term of fewer than three characters has none, and only filters.
  const conditions = splitIntoTerms(search).map(
    (term) => sql<SqlBool>`(
      list_trigrams(${SEARCH_TEXT}) @> list_trigrams(lower(${term})) and strpos(${SEARCH_TEXT}, lower(${term})) > 0
    )`,
  );
  return expressionBuilder().and(conditions);
}

function splitIntoTerms(search: string): string[] {
  const mobile = mobileSchema.safeParse(search).data;
  if (mobile) return [mobile];
  return removeJoiners(convertTeluguDigits(search)).replace(COUNTRY_PREFIX, '').match(TERM) ?? [];
}
