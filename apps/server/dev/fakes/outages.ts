import { type SystemName, systemNameSchema } from '@civic/contract';
import * as z from 'zod';
import { CitySystemError } from '../../src/integrations/citySystem';

/** True makes that fake system unavailable. A number makes it fail with that HTTP status. */
export const outagesSchema = z.partialRecord(systemNameSchema, z.union([z.boolean(), z.int().min(400).max(599)]));

export type Outages = z.infer<typeof outagesSchema>;

export function createOutageError(systemName: SystemName, outages: Outages = {}): CitySystemError {
  const outage = outages[systemName];
  const status = typeof outage === 'number' ? outage : 503;
  return new CitySystemError(`Simulated outage: system=${systemName}, status=${status}`, { status });
}
