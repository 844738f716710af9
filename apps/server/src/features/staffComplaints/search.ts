import { convertTeluguDigits, mobileSchema, uuidSchema } from '@civic/contract';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type { Tables } from '../../database/tables';

/** PostgreSQL reads "road.Please" and "drain/road" as one word. `search_vector` splits at the same characters. */
const WORD_SEPARATORS = /[./-]/g;
/** Matches the last letter and the closing quote of a Telugu word in the text of a tsquery. */
const TELUGU_WORD_END = "[\u0c00-\u0c7f]'";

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

  const conditions = [eb('searchVector', '@@', buildTextQuery(search))];
  const idText = convertTeluguDigits(search).toUpperCase().replace(ID_SEPARATORS, '');
  if (ID_SUFFIX.test(idText)) conditions.push(eb(REVERSED_ID, 'like', sql<string>`reverse(${idText}) || '%'`));
  if (SHORT_UUID.test(search)) conditions.push(eb.between('id', search.padEnd(32, '0'), search.padEnd(32, 'f')));
  return eb.or(conditions);
}

/** Telugu attaches case endings to a word ("వీధి", "వీధిలో"), so a Telugu word matches as a prefix. */
function buildTextQuery(search: string): Expression<string> {
  const wholeWordQuery = sql`plainto_tsquery('simple', ${search.replace(WORD_SEPARATORS, ' ')})`;
  return sql`regexp_replace(${wholeWordQuery}::text, ${TELUGU_WORD_END}, '\\&:*', 'g')::tsquery`;
}
