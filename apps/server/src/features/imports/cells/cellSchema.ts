import { convertTeluguDigits } from '@civic/contract';
import * as z from 'zod';

/** Completes a sentence that starts with the cell's text, or is a FieldErrorCode that messages.ts converts to one. */
export class CellProblem {
  constructor(readonly message: string) {}
}

/** Builds the schema of a cell that `readText` converts. Its `text` has ASCII digits and dashes. */
export function createCellSchema<Value>(
  readText: (text: string, originalText: string) => Value | CellProblem,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = readText(convertTeluguDigits(text).replace(/[\p{Pd}−]/gu, '-'), text);
    if (!(value instanceof CellProblem)) return value;
    context.addIssue(value.message);
    return z.NEVER;
  });
}

export const activeCellSchema = z
  .stringbool({
    truthy: ['yes', 'y', 'true', '1', 'active', 'in use', 'అవును'],
    falsy: ['no', 'n', 'false', '0', 'inactive', 'not in use', 'కాదు'],
    error: 'is neither Yes nor No.',
  })
  .optional();
