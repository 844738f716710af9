import { randomUUID } from 'node:crypto';

const UUID = /^[\da-f]{8}-[\da-f-]{27}$/;
const ISO_DATE = /^\d{4}-\d\d-\d\d/;

const EDGE_NUMBERS = [0, -1, 0.5, 2 ** 31, 1e308, -1e308, 5e-324, 'NaN'];
const EDGE_DATES = ['0000-01-01', '0001-01-01', '9999-12-31', '2099-02-30'];
const EDGE_STRINGS = ['', 'x'.repeat(5_000), '9'.repeat(19), 'constructor', `(%_:*&|!'"{\\`];

/** Returns every copy of the JSON value `original` that has one field, at any depth, replaced by an edge case. */
export function listMutations(original) {
  if (original === null || typeof original !== 'object' || original instanceof Blob) return [];
  return Object.entries(original).flatMap(([key, field]) => {
    const replacements = listEdgeCases(field).map((value) => ({ path: [], value, mutant: value }));
    return [...replacements, ...listMutations(field)].map(({ path, value, mutant }) => ({
      path: [key, ...path],
      value,
      mutant: Array.isArray(original) ? original.with(Number(key), mutant) : { ...original, [key]: mutant },
    }));
  });
}

export function formatMutation({ path, value }) {
  return `${path.join('.')}=${JSON.stringify(value)?.slice(0, 60)}`;
}

/** In a query or a form, the array becomes a repeated parameter. */
function listEdgeCases(value) {
  return [undefined, null, [value, value], ...listEdgeCasesOfType(value)];
}

function listEdgeCasesOfType(value) {
  if (value instanceof Blob) return [new Blob([]), value.slice(0, Math.floor(value.size / 2)), new Blob([value, '\0'])];
  if (Array.isArray(value)) return [[], Array(500).fill(value[0])];
  if (typeof value === 'number') return EDGE_NUMBERS;
  if (typeof value !== 'string') return ['text', {}];
  if (UUID.test(value)) return [randomUUID(), `${value}\0`];
  if (ISO_DATE.test(value)) return EDGE_DATES.map((date) => value.replace(ISO_DATE, date));
  return [`${value}\0`, `${value}\ud800`, ...EDGE_STRINGS];
}
