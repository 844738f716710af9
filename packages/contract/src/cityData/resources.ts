import * as z from 'zod';
import { complaintKindSchema, referenceCodeSchema } from '../city/schemas';
import { contactSchema } from '../contacts/schemas';
import { createPageSchema, type Page } from '../http/pagination';
import { poiKindSchema, poiSchema } from '../pois/schemas';
import { MAX_SEARCH_LENGTH } from '../staff/schemas';
import { toiletRatingSchema } from '../toilets/schemas';
import { uuidSchema } from '../validation/primitives';
import { createTextSchema } from '../validation/text';
import {
  type AreaInput,
  areaInputSchema,
  type BinInput,
  binInputSchema,
  type CategoryInput,
  categoryInputSchema,
  type ContactInput,
  contactInputSchema,
  type PoiInput,
  poiInputSchema,
} from './inputs';

export const DEFAULT_CITY_PAGE_SIZE = 50;
export const MAX_CITY_PAGE_SIZE = 400;

export interface CityRecord {
  id: string;
  /** Changes whenever the stored row changes. */
  version: string;
  /** Absent from areas and categories, which cannot be deactivated. */
  active?: boolean;
}

/** One of the city's lists. Every list has the same endpoints under its `path`. */
export interface CityResource<Row extends CityRecord, Input> {
  path: string;
  recordSchema: z.ZodType<Row, Row>;
  inputSchema: z.ZodType<Input>;
}

export interface CityRecordPage<Row> extends Page<Row> {
  /** The number of records that match the filters, on all pages. */
  totalCount: number;
}

/** A list ignores the filters that do not apply to it. */
export const cityFiltersSchema = z.object({
  search: createTextSchema(0, MAX_SEARCH_LENGTH).optional(),
  status: z.enum(['active', 'inactive']).optional(),
  kind: poiKindSchema.optional(),
  wardNo: binInputSchema.shape.wardNo.optional(),
  officerUid: uuidSchema.or(z.literal('none')).optional(),
});

export const cityListQuerySchema = cityFiltersSchema.extend({
  cursor: referenceCodeSchema.optional(),
  pageSize: z.coerce.number().int().min(1).max(MAX_CITY_PAGE_SIZE).optional(),
});

export const recordVersionSchema = z.object({ version: z.string() });
export const recordActivationSchema = z.object({ active: z.boolean() });

export function createCityPageSchema<Row>(
  recordSchema: z.ZodType<Row, Row>,
): z.ZodType<CityRecordPage<Row>, CityRecordPage<Row>> {
  return z.object({ items: z.array(recordSchema), nextCursor: z.string().nullable(), totalCount: z.number() });
}

const recordFields = { id: z.string(), ...recordVersionSchema.shape };
const deactivatableFields = { ...recordFields, ...recordActivationSchema.shape };

const binRecordSchema = z.object({
  ...deactivatableFields,
  qrPayload: z.string(),
  wardNo: z.number(),
  lat: z.number(),
  lng: z.number(),
  officerUid: z.string().nullable(),
  officerName: z.string().nullable(),
});

const poiRecordSchema = poiSchema.extend({
  ...deactivatableFields,
  ...toiletRatingSchema.omit({ toiletId: true }).shape,
  nameTelugu: z.string(),
  detailsTelugu: z.string(),
});

const contactRecordSchema = contactSchema.extend({
  ...deactivatableFields,
  departmentTelugu: z.string(),
  designationTelugu: z.string(),
});

const bilingualRecordSchema = z.object({ ...recordFields, name: z.string(), nameTelugu: z.string() });

const areaRecordSchema = bilingualRecordSchema.extend({
  locality: z.string(),
  localityTelugu: z.string(),
  postcode: z.string(),
  wardNo: z.number(),
  lat: z.number(),
  lng: z.number(),
});

/** `id` is the category's `code`. */
const categoryRecordSchema = bilingualRecordSchema.extend({
  kind: complaintKindSchema,
  department: z.string(),
  dueHours: z.number().nullable(),
});

const binOfficerSchema = z.object({
  uid: z.string(),
  name: z.string(),
  designation: z.string().nullable(),
  wardNos: z.array(z.number()),
});

export const binOfficerListSchema = createPageSchema(binOfficerSchema);

export const binResource: CityResource<BinRecord, BinInput> = {
  path: '/staff/bins',
  recordSchema: binRecordSchema,
  inputSchema: binInputSchema,
};

export const poiResource: CityResource<PoiRecord, PoiInput> = {
  path: '/staff/pois',
  recordSchema: poiRecordSchema,
  inputSchema: poiInputSchema,
};

export const contactResource: CityResource<ContactRecord, ContactInput> = {
  path: '/staff/contacts',
  recordSchema: contactRecordSchema,
  inputSchema: contactInputSchema,
};

export const areaResource: CityResource<AreaRecord, AreaInput> = {
  path: '/staff/areas',
  recordSchema: areaRecordSchema,
  inputSchema: areaInputSchema,
};

export const categoryResource: CityResource<CategoryRecord, CategoryInput> = {
  path: '/staff/categories',
  recordSchema: categoryRecordSchema,
  inputSchema: categoryInputSchema,
};

export type CityFilters = z.infer<typeof cityFiltersSchema>;
export type CityListQuery = z.infer<typeof cityListQuerySchema>;
export type BinRecord = z.infer<typeof binRecordSchema>;
export type PoiRecord = z.infer<typeof poiRecordSchema>;
export type ContactRecord = z.infer<typeof contactRecordSchema>;
export type AreaRecord = z.infer<typeof areaRecordSchema>;
export type CategoryRecord = z.infer<typeof categoryRecordSchema>;
export type BinOfficer = z.infer<typeof binOfficerSchema>;
