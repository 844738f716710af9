/** Every term of `search` must occur in `fields`. Full stops separate terms, so "S.Naidu" finds "S. Naidu". */
export function matchesSearch(fields: (string | null)[], search: string): boolean {
  const text = fields.join(' ').toLowerCase();
  const terms = search.toLowerCase().split(/[\s.]+/);
  return terms.every((term) => text.includes(term));
}
