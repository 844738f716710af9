// Records are grouped by the exact text of a locality or a department, so another letter case would start a second group.
import { sql } from 'kysely';
import type { Database } from '../../database/connection';

interface GroupName {
  column: 'areas.locality' | 'contacts.department';
  /** The record that is being saved. If it is the group's only one, `text` may change its letter case. */
  id: string | null;
  text: string;
}

/** Returns `text` in the letter case that the table already has. */
export async function selectKnownSpelling(transaction: Database, { column, id, text }: GroupName): Promise<string> {
  const [tableName = ''] = column.split('.');
  const storedText = sql.ref(column);
  const { rows } = await sql<{ spelling: string }>`
    select ${storedText} as spelling from ${sql.table(tableName)}
    where ${storedText} = ${text} or (lower(${storedText}) = lower(${text}) and id is distinct from ${id})
    order by ${storedText} = ${text} desc
    limit 1
  `.execute(transaction);
  return rows[0]?.spelling ?? text;
}

/**
 * For an import. The returned function gives `text` the letter case of its record's `storedText`, else of `knownTexts`,
 * else of its first occurrence.
 */
export function createSpellingResolver(knownTexts: string[]): (text: string, storedText?: string) => string {
  const spellingsByKey = new Map(knownTexts.map((text) => [text.toLowerCase(), text]));
  return (text, storedText) => {
    const key = text.toLowerCase();
    if (storedText?.toLowerCase() === key) return storedText;
    const spelling = spellingsByKey.get(key) ?? text;
    spellingsByKey.set(key, spelling);
    return spelling;
  };
}
