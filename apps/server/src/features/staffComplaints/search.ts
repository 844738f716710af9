import { convertTeluguDigits, mobileSchema, uuidSchema } from '@civic/contract';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type { Tables } from '../../database/tables';

/** PostgreSQL reads "road.Please" and "drain/road" as one word. `search_vector` splits at the same characters. */
const WORD_SEPARATORS = /[./-]/g;
/** Matches the last letter and the closing quote of a Telugu word in the text of a tsquery. */
const TELUGU_WORD_END = "[\u0c00-\u0c7f]'";
/** A word of Telugu letters alone that is short enough for `list_telugu_prefixes` to return it. */
const INDEXED_TELUGU_PREFIX = /(?<!\S)[\u0c05-\u0c39][\u0c00-\u0c63]{0,19}(?!\S)/g;
/** Always true. PostgreSQL combines the two partial search indexes only for a query that has both their conditions. */
const IS_IN_SEARCH_INDEX = sql<SqlBool>`(resolved_at is null or resolved_at is not null)`;

const ID_SEPARATORS = /[\s\p{P}]/gu;
/** A whole ID or its end, without separators. Fewer digits would match too many complaints to be of use. */
const ID_SUFFIX = /^[A-Z\d]*\d{3}$/;
/** The expression of complaints_id_suffix_index. */
const REVERSED_ID = sql<string>`reverse(upper(translate(complaint_id, '-/ ', '')))`;

/** The start of `id`, which identifies a complaint that has no ID from the grievance system. */
const SHORT_UUID = /^[\da-f]{8}$/i;

/** A text such as "4512" can be an ID's end or a door number, so the condition matches every possible reading. */
export function buildSearchCondition(search: string): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'complaints'>();
  const mobile = mobileSchema.safeParse(search).data;
  if (mobile) return eb('mobile', '=', mobile);
  if (uuidSchema.safeParse(search).success) return eb('id', '=', search);

  const conditions = [eb.and([eb('searchVector', '@@', buildTextQuery(search)), IS_IN_SEARCH_INDEX])];
  const idText = normalizeId(search);
  if (ID_SUFFIX.test(idText)) conditions.push(eb(REVERSED_ID, 'like', sql<string>`reverse(${idText}) || '%'`));
  if (SHORT_UUID.test(search)) conditions.push(eb.between('id', search.padEnd(32, '0'), search.padEnd(32, 'f')));
  return eb.or(conditions);
}

/**
 * Matches the same rows as `buildSearchCondition`. For a tsquery prefix, GIN collects every entry before it intersects
 * any, so this looks Telugu words up among the indexed prefixes instead.
 */
export function buildIndexedSearchCondition(search: string): Expression<SqlBool> {
  const prefixes = search.match(INDEXED_TELUGU_PREFIX);
  if (!prefixes) return buildSearchCondition(search);
  const otherWordsQuery = buildTextQuery(search.replace(INDEXED_TELUGU_PREFIX, ''));
  return sql`(
    list_telugu_prefixes(search_vector) @> tsvector_to_array(to_tsvector('simple', ${prefixes.join(' ')}))
    and (numnode(${otherWordsQuery}) = 0 or search_vector @@ ${otherWordsQuery})
    and ${IS_IN_SEARCH_INDEX}
  )`;
}

/** An ID, a reference or a mobile number has few matches in the whole history. */
export function isIdentifierSearch(search: string): boolean {
  if (mobileSchema.safeParse(search).data || uuidSchema.safeParse(search).success) return true;
  return ID_SUFFIX.test(normalizeId(search)) || SHORT_UUID.test(search);
}

function normalizeId(text: string): string {
  return convertTeluguDigits(text).toUpperCase().replace(ID_SEPARATORS, '');
}

/** Telugu attaches case endings to a word ("వీధి", "వీధిలో"), so a Telugu word matches as a prefix. */
function buildTextQuery(search: string): Expression<string> {
  const wholeWordQuery = sql`plainto_tsquery('simple', ${search.replace(WORD_SEPARATORS, ' ')})`;
  return sql`regexp_replace(${wholeWordQuery}::text, ${TELUGU_WORD_END}, '\\&:*', 'g')::tsquery`;
}
