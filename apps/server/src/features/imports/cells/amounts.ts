import { revenueInputSchema } from '@civic/contract';
import type * as z from 'zod';
import type { MatchedTable } from '../table/readTable';
import { CellProblem, createCellSchema } from './cellSchema';
import { AMBIGUOUS_NUMBER, normalizeNumber, normalizeQuantity } from './numbers';

/** The form's schema accepts crores and lakhs. The others are listed so that they are refused, not ignored. */
const UNIT = /(?<![a-z])(?:crores?|cr|lakhs?|lacs?|thousands?|millions?|billions?|['’]000)(?![a-z])/i;

/** Builds the schema of the `value` column's amounts, which are in rupees unless the cell or its heading names a unit. */
export function createAmountCellSchema({
  columns,
  mapping,
  titleRows,
  skippedRows,
}: MatchedTable): z.ZodType<number, string> {
  const headingUnit = UNIT.exec(columns.find(({ name }) => name === mapping.value)?.heading ?? '')?.[0];
  const otherTexts = [
    ...[...titleRows, ...skippedRows].flatMap(({ cells }) => cells),
    ...columns.filter(({ name }) => name !== mapping.value).flatMap(({ samples }) => samples),
  ];
  const mentionedUnit = UNIT.exec(otherTexts.join(' '))?.[0];

  return createCellSchema<string | number>((text) => {
    const amount = headingUnit && !UNIT.test(text) ? `${text} ${headingUnit}` : text;
    // Crores and lakhs often have three decimals, so 4.125 is clear, and 4,125 is not.
    if (UNIT.test(amount)) return /^\D*\d{1,3},\d{3}\D*$/.test(amount) ? AMBIGUOUS_NUMBER : normalizeNumber(amount);
    if (mentionedUnit && !/rupees/i.test(mapping.value ?? '')) {
      return new CellProblem(
        `could be in rupees or in ${mentionedUnit}, which the file mentions. Put the unit in the heading: “Value (${mentionedUnit})” or “Value (rupees)”.`,
      );
    }
    return normalizeQuantity(amount);
  }).pipe(revenueInputSchema.shape.amount);
}
