import * as z from 'zod';
import { rupeeAmountSchema } from '../money/rupeeAmount';
import { getCityDayOffset } from '../time/cityTime';
import { reportAs } from '../validation/fieldErrors';
import { createIntegerSchema } from '../validation/numbers';

const lightCountSchema = createIntegerSchema({ min: 0, max: 10_000_000 }, 'invalidCount');

export const revenueInputSchema = z.object({
  /** Example: "2026-12". */
  month: z
    .string()
    .min(1, reportAs('required'))
    .regex(/^20\d\d-(0[1-9]|1[0-2])$/, reportAs('invalidMonth')),
  amount: rupeeAmountSchema,
});

export const lightingInputSchema = z.object({ working: lightCountSchema, faulty: lightCountSchema });

export type RevenueInput = z.infer<typeof revenueInputSchema>;
export type LightingInput = z.infer<typeof lightingInputSchema>;

/** A `month` that has not begun in the city can have no revenue. */
export function isFutureMonth(month: string, now: Date): boolean {
  return getCityDayOffset(`${month}-01`, now) > 0;
}
