import * as z from 'zod';
import { referenceCodeSchema } from '../city/schemas';
import { binCodeSchema, complaintSummarySchema } from '../complaints/schemas';
import { createPageSchema } from '../http/pagination';

/** A citizen can report one bin once in this time. */
export const BIN_REPORT_INTERVAL_HOURS = 12;

export const binLookupQuerySchema = z.object({ code: binCodeSchema });
export const binListQuerySchema = z.object({ cursor: referenceCodeSchema.optional() });

const binSchema = z.object({ id: z.string(), wardNo: z.number(), lat: z.number(), lng: z.number() });

export const binLookupSchema = binSchema.extend({
  address: z.string().nullable(),
  areaId: z.string().nullable(),
  /** The caller's complaint that prevents another on this bin. */
  recentComplaint: complaintSummarySchema.nullable(),
});

const staffBinSchema = binSchema.extend({
  qrPayload: z.string(),
  officerUid: z.string().nullable(),
  active: z.boolean(),
});

export const staffBinPageSchema = createPageSchema(staffBinSchema);

export type BinLookup = z.infer<typeof binLookupSchema>;
export type StaffBin = z.infer<typeof staffBinSchema>;
