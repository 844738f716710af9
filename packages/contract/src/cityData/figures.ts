import * as z from 'zod';
import { rupeeAmountSchema } from '../money/rupeeAmount';
import { formatInstant, getCityDayOffset } from '../time/cityTime';
import { buildErrorParams } from '../validation/fieldErrors';
import { createIntegerSchema } from '../validation/numbers';

const lightCountSchema = createIntegerSchema({ min: 0, max: 10_000_000 }, 'invalidCount');

export const revenueInputSchema = z.object({
  /** Example: "2026-12". */
  month: z
    .string()
    .min(1, buildErrorParams('required'))
    .regex(/^20\d\d-(0[1-9]|1[0-2])$/, buildErrorParams('invalidMonth')),
  amount: rupeeAmountSchema,
});

export const lightingInputSchema = z.object({ working: lightCountSchema, faulty: lightCountSchema });

// A request names the figure that its sender saw, or null for none. It is refused if that figure has changed since.
export const revenueRequestSchema = revenueInputSchema.extend({ previousAmount: z.number().nullable() });
export const lightingRequestSchema = lightingInputSchema.extend({ previousCounts: lightingInputSchema.nullable() });

export const cityFiguresSchema = z.object({
  /** Oldest first. */
  revenue: z.array(z.object({ month: z.string(), amount: z.number() })),
  streetLighting: z.object({ working: z.number(), faulty: z.number() }).nullable(),
});

export type CityFigures = z.infer<typeof cityFiguresSchema>;
export type RevenueRequest = z.infer<typeof revenueRequestSchema>;
export type LightingRequest = z.infer<typeof lightingRequestSchema>;
export type RevenueInput = z.infer<typeof revenueInputSchema>;
export type LightingInput = z.infer<typeof lightingInputSchema>;

/** A `month` that has not begun in the city can have no revenue. */
export function isFutureMonth(month: string, now: Date): boolean {
  return getCityDayOffset(`${month}-01`, now) > 0;
}

/** Example: "December 2026". */
export function formatRevenueMonth(month: string): string {
  return formatInstant(`${month}-01`, 'monthWithYear', 'en');
}
