import { normalizeText } from '@civic/contract';

const MAX_EXCERPT_LENGTH = 60;
const SAMPLE_COUNT = 3;
/** Bounds the time that patterns spend on a cell. No field accepts text this long, so a cut cell is never saved. */
const MAX_CELL_LENGTH = 2_000;

export interface SheetRow {
  rowNumber: number;
  cells: string[];
  /** Why the row as a whole cannot be imported. */
  error?: string;
}

export interface Sheet {
  /** Empty for formats without sheets. */
  name: string;
  /** Excludes empty rows. */
  rows: SheetRow[];
}

/** Also unwraps `'0891`, `'=` and `="0891"`, with which exports keep text from becoming a number or a formula. */
export function normalizeCell(text: string): string {
  return normalizeText(text.trim().slice(0, MAX_CELL_LENGTH))
    .replace(/^'(?=[\d+=@-])|^="(.*)"$/, '$1')
    .replace(/\p{Zs}/gu, ' ');
}

export function getFilledCells({ cells }: SheetRow): string[] {
  return cells.filter((cell) => cell !== '');
}

/** Bounds a file's text for a response. */
export function getExcerpt(text: string): string {
  return (text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text).replace(/\s+/g, ' ');
}

export function getSamples(values: string[]): string[] {
  return values
    .filter((value) => value !== '')
    .slice(0, SAMPLE_COUNT)
    .map(getExcerpt);
}
