import * as z from 'zod';
import { buildErrorParams } from '../validation/fieldErrors';
import { timestampSchema } from '../validation/primitives';
import { convertTeluguDigits, normalizeText } from '../validation/text';

const taxTypeSchema = z.enum(['property', 'vacantLand']);
export const TAX_TYPES = taxTypeSchema.options;

/** A string, because leading zeros are significant. Spaces and dashes are removed. */
const assessmentNoSchema = z
  .string()
  .overwrite((text) => convertTeluguDigits(normalizeText(text)).replace(/[\s\u2010-\u2015-]/g, ''))
  .regex(/^\d{10}$/, buildErrorParams('invalidAssessmentNo'));

/** Identifies an assessment in the tax system. It is sent in request bodies, because proxies log URLs. */
export const assessmentKeySchema = z.object({ type: taxTypeSchema, assessmentNo: assessmentNoSchema });

export const assessmentOwnerSchema = assessmentKeySchema.extend({ ownerName: z.string() });

const billLineSchema = z.object({ year: z.string(), demand: z.number(), paid: z.number() });

/** Amounts are in rupees. */
const billSnapshotSchema = z.object({
  /** Negative after an advance payment. */
  outstanding: z.number(),
  dueDate: z.iso.date().nullable(),
  /** Oldest year first. */
  lines: z.array(billLineSchema),
  fetchedAt: timestampSchema,
});

export const taxAccountSchema = assessmentOwnerSchema.extend({
  id: z.string(),
  addedAt: timestampSchema,
  /** The tax system's latest answer. With `unavailable`, `bill` is the last snapshot. */
  billStatus: z.enum(['current', 'unavailable', 'notFound']),
  /** Null from a `notFound` answer until the tax system returns a bill again. */
  bill: billSnapshotSchema.nullable(),
});

export const taxSummarySchema = z.object({
  /** In the order in which the accounts were added. */
  items: z.array(taxAccountSchema),
  totalOutstanding: z.number(),
  /** The number of accounts without a bill, which `totalOutstanding` omits. */
  missingBillCount: z.number(),
});

export type TaxType = z.infer<typeof taxTypeSchema>;
export type AssessmentKey = z.infer<typeof assessmentKeySchema>;
export type AssessmentOwner = z.infer<typeof assessmentOwnerSchema>;
export type BillLine = z.infer<typeof billLineSchema>;
export type BillSnapshot = z.infer<typeof billSnapshotSchema>;
export type TaxAccount = z.infer<typeof taxAccountSchema>;
export type TaxSummary = z.infer<typeof taxSummarySchema>;
