import * as z from 'zod';
import { binCodeSchema, complaintSummarySchema } from '../complaints/schemas';

/** A citizen can report one bin once in this time. */
export const BIN_REPORT_INTERVAL_HOURS = 12;

export const binLookupQuerySchema = z.object({ code: binCodeSchema });

export const binLookupSchema = z.object({
  id: z.string(),
  wardNo: z.number(),
  lat: z.number(),
  lng: z.number(),
  address: z.string().nullable(),
  areaId: z.string().nullable(),
  /** The caller's complaint that prevents another on this bin. */
  recentComplaint: complaintSummarySchema.nullable(),
});

export type BinLookup = z.infer<typeof binLookupSchema>;
