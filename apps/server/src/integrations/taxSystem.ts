import { type AssessmentKey, createTextSchema, MAX_RUPEES } from '@civic/contract';
import * as z from 'zod';
import { callCitySystem, type CitySystemEndpoint, CitySystemError } from './citySystem';

const MAX_OWNER_NAME_LENGTH = 500;
const MAX_YEAR_LENGTH = 50;

const amountSchema = z.number().min(-MAX_RUPEES).max(MAX_RUPEES);
/** PostgreSQL has no year 0. */
const dateSchema = z.iso.date().refine((date) => !date.startsWith('0000'));

const lineSchema = z.object({ year: createTextSchema(1, MAX_YEAR_LENGTH), demand: amountSchema, paid: amountSchema });

const assessmentSchema = z.object({
  assessmentNo: z.string(),
  ownerName: createTextSchema(1, MAX_OWNER_NAME_LENGTH),
  outstanding: amountSchema,
  dueDate: dateSchema.nullable().default(null),
  lines: z
    .array(lineSchema)
    .overwrite((lines) => lines.toSorted((first, second) => first.year.localeCompare(second.year))),
});

/** An owner and the current bill. Amounts are in rupees, and `lines` has the oldest year first. */
export type Assessment = z.infer<typeof assessmentSchema>;

export interface TaxSystem {
  /** Resolves with null if no assessment has `key`. Rejects with `CitySystemError`, after `timeoutMs` at the latest. */
  findAssessment: (key: AssessmentKey, timeoutMs: number) => Promise<Assessment | null>;
}

export function createTaxClient(endpoint: CitySystemEndpoint): TaxSystem {
  return {
    async findAssessment({ type, assessmentNo }, timeoutMs) {
      const request = {
        method: 'GET',
        path: '/tax/:type/:assessmentNo',
        pathParameters: { type, assessmentNo },
        timeoutMs,
      };
      const responseSchema = assessmentSchema.refine((assessment) => assessment.assessmentNo === assessmentNo);
      try {
        return await callCitySystem(endpoint, request, responseSchema);
      } catch (error) {
        if (error instanceof CitySystemError && error.status === 404) return null;
        throw error;
      }
    },
  };
}
