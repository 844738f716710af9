// Records are grouped by the exact text of a locality or a department, so another letter case would start a second group.
import { sql } from 'kysely';
import type { Database } from '../../database/connection';

interface GroupName {
  tableName: 'areas' | 'contacts';
  columnName: 'locality' | 'department';
  /** The record that is being edited, or null for a new one. */
  id: string | null;
  text: string;
}

/**
 * Returns the spelling to store for `text`. A record that joins a group takes the group's letter case. A record that is
 * already in it can change that case, which this function then applies to the whole group.
 */
export async function unifySpelling(transaction: Database, groupName: GroupName): Promise<string> {
  const { id, text } = groupName;
  const [table, column] = [sql.table(groupName.tableName), sql.ref(groupName.columnName)];
  const isInGroup = sql`lower(${column}) = lower(${text})`;
  const { rows: members } = await sql<{ id: string; spelling: string }>`
    select id, ${column} as spelling from ${table} where ${isInGroup} order by ${column} = ${text} desc
  `.execute(transaction);
  const ownSpelling = members.find((member) => member.id === id)?.spelling;
  if (ownSpelling === undefined) return members[0]?.spelling ?? text;
  if (ownSpelling !== text) await sql`update ${table} set ${column} = ${text} where ${isInGroup}`.execute(transaction);
  return text;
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
