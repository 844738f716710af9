import { binInputSchema } from '@civic/contract';
import { createCellSchema } from './cellSchema';
import { normalizeNumber } from './numbers';

/** Besides what the forms accept, reads "W-18", "Ward Number 18" and "18th ward". */
export const wardNoCellSchema = createCellSchema<string | number>((text) =>
  normalizeNumber(text.replace(/^w(?:ard)?[ _.]?(?:number|no)?[\s.:#_-]*|(?<=\d)(?:st|nd|rd|th)? ward$/i, '')),
).pipe(binInputSchema.shape.wardNo);
