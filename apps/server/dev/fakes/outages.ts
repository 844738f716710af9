import * as z from 'zod';
import { CitySystemError } from '../../src/integrations/citySystem';

/** True makes that fake city system unavailable. */
export const outagesSchema = z
  .object({
    commandCentre: z.boolean(),
    grievance: z.boolean(),
    portal: z.boolean(),
    push: z.boolean(),
    sensors: z.boolean(),
    tax: z.boolean(),
  })
  .partial();

export type Outages = z.infer<typeof outagesSchema>;

export function createOutageError(systemName: keyof Outages): CitySystemError {
  return new CitySystemError(`Simulated outage: system=${systemName}`, { status: 503 });
}
