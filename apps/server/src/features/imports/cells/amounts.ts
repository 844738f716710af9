import { lightingInputSchema, revenueInputSchema } from '@civic/contract';
import type * as z from 'zod';
import { LEADING_ROW_COUNT } from '../files/limits';
import { getExcerpt } from '../files/sheet';
import type { MatchedTable } from '../table/readTable';
import { CellProblem, createCellSchema } from './cellSchema';
import { AMBIGUOUS_NUMBER, normalizeNumber, normalizeQuantity } from './numbers';
import { hasScale, parseHeadingUnit } from './units';

const HEADING_ADVICE = 'Give the amounts under the heading “Value (rupees)”, “Value (lakhs)” or “Value (crores)”.';

/** Builds the schema of the `value` column's amounts, which are in rupees unless the cell or its heading names a scale. */
export function createAmountCellSchema(table: MatchedTable): z.ZodType<number, string> {
  const { scale, unknownWord } = parseHeadingUnit(getValueHeading(table));
  const scaleNote = findScaleNote(table);

  return createCellSchema<string | number>((text) => {
    if (unknownWord) return new CellProblem(`${describeAmbiguousHeading(unknownWord)} ${HEADING_ADVICE}`);
    const amount = scale && !hasScale(removeDigits(text)) ? `${text} ${scale}` : text;
    if (hasScale(removeDigits(amount))) {
      // Crores and lakhs often have three decimals, so 4.125 is clear, and 4,125 is not.
      return /^\D*\d{1,3},\d{3}\D*$/.test(amount) ? AMBIGUOUS_NUMBER : normalizeNumber(amount);
    }
    if (scaleNote)
      return new CellProblem(`may not be in rupees: the file says “${getExcerpt(scaleNote)}”. ${HEADING_ADVICE}`);
    return normalizeQuantity(amount);
  }).pipe(revenueInputSchema.shape.amount);
}

/** Builds the schema of the `value` column's counts of street lights, which have no scale. */
export function createLightCountCellSchema(table: MatchedTable): z.ZodType<number, string> {
  const { scale, unknownWord = scale } = parseHeadingUnit(getValueHeading(table));
  const scaleNote = findScaleNote(table);

  return createCellSchema<string | number>((text) => {
    if (unknownWord)
      return new CellProblem(
        `${describeAmbiguousHeading(unknownWord)} Give the full numbers under the heading “Count”.`,
      );
    if (scaleNote)
      return new CellProblem(
        `is unclear, because the file says “${getExcerpt(scaleNote)}”. Give the full numbers in a file without that note.`,
      );
    return normalizeQuantity(text);
  }).pipe(lightingInputSchema.shape.working);
}

function describeAmbiguousHeading(word: string): string {
  return `is unclear, because its heading says “${getExcerpt(word)}”.`;
}

/** Separates the scale in "4.1Cr" from its number. */
function removeDigits(text: string): string {
  return text.replace(/\d/g, '');
}

/** Includes the unit that is written under the heading. */
function getValueHeading({ columns, mapping }: MatchedTable): string {
  const column = columns.find(({ name }) => name === mapping.value);
  return column ? `${column.heading} ${column.unit}` : '';
}

/** Returns a title, a note or a cell of another column that names a scale, unless the heading overrules it with "rupees". */
function findScaleNote(table: MatchedTable): string | undefined {
  if (/rupees/i.test(getValueHeading(table))) return undefined;
  const { columns, mapping, titleRows, skippedRows } = table;
  const otherColumns = columns.filter(({ name }) => name !== mapping.value);
  return [
    ...[...titleRows, ...skippedRows.slice(-LEADING_ROW_COUNT)].flatMap(({ cells }) => cells),
    ...otherColumns.flatMap(({ heading, samples }) => [heading, ...samples]),
  ].find(hasScale);
}
