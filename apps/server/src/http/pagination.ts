import { type Page, PAGE_SIZE } from '@civic/contract';
import { sql } from 'kysely';

/** The row after a full page shows that a next page exists. A literal, because a prepared plan cannot see a parameter. */
export const PAGE_QUERY_LIMIT = sql.lit(PAGE_SIZE + 1);

/** Builds a page from at most `pageSize` + 1 `rows`. The cursor is the last row's `cursor`, or else its `id`. */
export function createPage<Row extends { id: string; cursor?: string }>(rows: Row[], pageSize = PAGE_SIZE): Page<Row> {
  const items = rows.slice(0, pageSize);
  const cursorRow = rows.length > pageSize ? items.at(-1) : undefined;
  return { items, nextCursor: cursorRow?.cursor ?? cursorRow?.id ?? null };
}
