import * as z from 'zod';
import { createPageSchema } from '../http/pagination';
import { createTextSchema } from '../validation/text';

const MAX_REFERENCE_CODE_LENGTH = 100;

/** An area's `id` or a category's `code` in a request. The server checks that it exists. */
export const referenceCodeSchema = createTextSchema(1, MAX_REFERENCE_CODE_LENGTH);

export const complaintKindSchema = z.enum(['request', 'issue', 'bin', 'sanitation']);

export const cityConfigSchema = z.object({
  cityName: z.string(),
  cityNameTelugu: z.string(),
  emergencyNumber: z.string(),
  smsLine: z.string(),
  paymentUrl: z.string(),
  /** The tile URL template of the console's maps. If null they draw only localities and the shoreline. */
  mapTileUrl: z.string().nullable(),
  mapTileAttribution: z.string(),
});

/** The server's defaults, and what a client shows before its first `GET /config` succeeds. */
export const DEFAULT_CITY_CONFIG = {
  cityName: 'Visakhapatnam',
  cityNameTelugu: 'విశాఖపట్నం',
  emergencyNumber: '112',
  mapTileAttribution: '© OpenStreetMap contributors',
};

const areaSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameTelugu: z.string(),
  locality: z.string(),
  localityTelugu: z.string(),
  wardNo: z.number(),
  lat: z.number(),
  lng: z.number(),
});

const categorySchema = z.object({
  code: z.string(),
  kind: complaintKindSchema,
  name: z.string(),
  nameTelugu: z.string(),
  department: z.string(),
  /** Null for requests for new works, which have no due time. */
  dueHours: z.number().nullable(),
});

const addressSchema = z.object({ formatted: z.string(), suburb: z.string(), postcode: z.string() });

export const areaListSchema = createPageSchema(areaSchema);
export const categoryListSchema = createPageSchema(categorySchema);

/** `areaId` and `wardNo` let a client write the address in another language. Every field is null outside the city. */
export const geocodeResultSchema = z.object({
  address: addressSchema.nullable(),
  areaId: z.string().nullable(),
  wardNo: z.number().nullable(),
});

export type ComplaintKind = z.infer<typeof complaintKindSchema>;
export type CityConfig = z.infer<typeof cityConfigSchema>;
export type Area = z.infer<typeof areaSchema>;
export type Category = z.infer<typeof categorySchema>;
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;
