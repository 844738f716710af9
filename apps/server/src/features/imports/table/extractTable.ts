import type { HeaderScorer } from '../files/csv';
import { LEADING_ROW_COUNT } from '../files/limits';
import { getExcerpt, getFilledCells, getSamples, type Sheet, type SheetRow } from '../files/sheet';
import { mapInSlices } from '../mapInSlices';
import type { Column } from './headings';

/** A title or a value can equal one heading by chance. */
const MIN_HEADER_SCORE = 2;
/** Matches a whole cell, because a name can start with "Total". */
const TOTAL_LABEL =
  /^(?:(?:grand|sub)[ -]?)?(?:totals?|మొత్తం)(?: (?:no|number|count|amount|revenue|rows|records|lights|bins|toilets|hotspots|call boxes|locations|contacts|areas)\b.*|\P{L}*)$/iu;
const NOTE_START =
  /^(?:[*#]|(?:notes?|source|n\.b)\b\s*[:.-]|(?:prepared|compiled|generated|printed|exported|updated|last updated|as) (?:by|on|of|at)\b|page \d|end of (?:report|list))/i;

/** Examples: "(degrees)", "[₹]", "Rs. in lakhs". */
const UNIT_LABEL = /^(?:[([]\D*[)\]]|(?:rs\.? |₹ ?)?in \D+|°[ne]?|deg(?:rees)?|rs\.?|\p{Sc}|nos?\.?|\p{Pd}+)$/iu;

export interface Table {
  sheetName: string;
  /** Undefined if the first row already holds data. */
  header: SheetRow | undefined;
  /** The first later row of other headings. The rows below it do not fit `columns`. */
  secondHeader: SheetRow | undefined;
  columns: Column[];
  titleRows: SheetRow[];
  dataRows: SheetRow[];
  /** Totals, notes, units and repeated headings. */
  skippedRows: SheetRow[];
}

/** Separates a sheet's data from what people write above and below it. */
export async function extractTable({ name, rows }: Sheet, scoreHeader: HeaderScorer): Promise<Table> {
  const { startIndex, hasHeader } = findTableStart(rows.slice(0, LEADING_ROW_COUNT), scoreHeader);
  const header = hasHeader ? rows[startIndex] : undefined;
  const bodyRows = rows.slice(hasHeader ? startIndex + 1 : startIndex);
  const notesIndex = findNotesIndex(bodyRows);
  const unitRow = bodyRows.slice(0, 1).find(isUnitRow);
  const headerText = header && joinCells(header);
  const skipFlags = await mapInSlices(
    bodyRows,
    (row, index) =>
      index >= notesIndex ||
      row === unitRow ||
      (index === 0 && hasColumnNumbers(row)) ||
      isTotalRow(row) ||
      joinCells(row) === headerText,
  );
  const dataRows = bodyRows.filter((_row, index) => !skipFlags[index]);
  const headerFlags = await mapInSlices(dataRows, (row) => isHeaderRow(row, scoreHeader));
  return {
    sheetName: name,
    header,
    secondHeader: dataRows.find((_row, index) => headerFlags[index]),
    columns: describeColumns(header?.cells ?? [], unitRow?.cells ?? [], dataRows.slice(0, LEADING_ROW_COUNT)),
    titleRows: rows.slice(0, startIndex),
    dataRows,
    skippedRows: bodyRows.filter((_row, index) => skipFlags[index]),
  };
}

/** The table starts at the row with the most known headings, or else at the first of the widest rows. */
function findTableStart(rows: SheetRow[], scoreHeader: HeaderScorer): { startIndex: number; hasHeader: boolean } {
  const scores = rows.map(({ cells }) => scoreHeader(cells));
  const bestScore = Math.max(...scores);
  if (bestScore >= MIN_HEADER_SCORE) {
    const bestIndex = scores.indexOf(bestScore);
    // Fewer known headings still start the first table if they have data below them.
    const lastDataIndex = rows.slice(0, bestIndex).findLastIndex(hasNumber);
    const earlierIndex = rows.findIndex((row, index) => index < lastDataIndex && isHeaderRow(row, scoreHeader));
    return { startIndex: earlierIndex === -1 ? bestIndex : earlierIndex, hasHeader: true };
  }
  const widths = rows.map((row) => getFilledCells(row).length);
  const startIndex = widths.indexOf(Math.max(...widths));
  const firstRow = rows[startIndex];
  return { startIndex, hasHeader: firstRow !== undefined && !hasNumber(firstRow) };
}

function hasNumber({ cells }: SheetRow): boolean {
  return cells.some((cell) => /^\P{L}{0,3}\p{Nd}/u.test(cell));
}

function isHeaderRow(row: SheetRow, scoreHeader: HeaderScorer): boolean {
  return !hasNumber(row) && scoreHeader(row.cells) >= MIN_HEADER_SCORE;
}

/** Ignores case, and empty cells at the end. */
function joinCells({ cells }: SheetRow): string {
  return cells.join('\t').trimEnd().toLowerCase();
}

function isUnitRow(row: SheetRow): boolean {
  return getFilledCells(row).every((cell) => UNIT_LABEL.test(cell));
}

/** Official statements put (1) (2) (3) under the headings. */
function hasColumnNumbers(row: SheetRow): boolean {
  const cells = getFilledCells(row);
  return cells.length > 1 && cells.every((cell, index) => cell.replace(/[()]/g, '') === String(index + 1));
}

function isTotalRow(row: SheetRow): boolean {
  return TOTAL_LABEL.test(getFilledCells(row)[0] ?? '');
}

/**
 * Notes are the last rows, have one cell each, and start like a note or follow an empty row or a total.
 * Any other row with one cell is an unfinished record, and gets errors.
 */
function findNotesIndex(rows: SheetRow[]): number {
  const lastWideIndex = rows.findLastIndex((row) => getFilledCells(row).length > 1);
  const notesIndex = rows.findIndex((row, index) => {
    const previousRow = rows[index - 1];
    if (index <= lastWideIndex || !previousRow) return false;
    return row.rowNumber > previousRow.rowNumber + 1 || isTotalRow(previousRow) || NOTE_START.test(row.cells.join(''));
  });
  return notesIndex === -1 ? rows.length : notesIndex;
}

function describeColumns(headings: string[], units: string[], sampleRows: SheetRow[]): Column[] {
  const columnCount = Math.max(headings.length, ...sampleRows.map(({ cells }) => cells.length));
  const names = Array.from(
    { length: columnCount },
    (_, index) => getExcerpt(headings[index] ?? '') || `Column ${index + 1}`,
  );
  return names.map((name, index) => ({
    name: names.indexOf(name) === names.lastIndexOf(name) ? name : `${name} (column ${index + 1})`,
    heading: headings[index] ?? '',
    unit: units[index] ?? '',
    samples: getSamples(sampleRows.map(({ cells }) => cells[index] ?? '')),
  }));
}
