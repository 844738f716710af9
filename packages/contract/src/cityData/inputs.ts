import * as z from 'zod';
import { emailSchema } from '../accounts/fields';
import { complaintKindSchema } from '../city/schemas';
import { coordinatesSchema } from '../geo/coordinates';
import { poiKindSchema } from '../pois/schemas';
import { buildErrorParams } from '../validation/fieldErrors';
import { createIntegerSchema, parseGroupedNumber } from '../validation/numbers';
import { uuidSchema } from '../validation/primitives';
import { convertTeluguDigits, createTextSchema } from '../validation/text';
import { getBinIdKey } from './identifiers';

const MAX_BIN_ID_LENGTH = 24;
const MAX_LINE_LENGTH = 150;
const MAX_DETAILS_LENGTH = 500;
const MAX_DUE_HOURS = 365 * 24;

const BIN_ID = /^[a-z\d]+(?:[ ./_-]+[a-z\d]+)*$/i;
const PHONE_NUMBER = /^\(?\+?(?:\d[ ().-]*)+$/;
/** The 0 in "+91 (0891) …" or "+91 (0) 891 …", which must not be dialled. */
const TRUNK_PREFIX = /^(\+91[ .-]*)(?:\(0\) ?|(\(?)0)/;
/** A landline with an extension or with the last digits of a second line. It can have the length of a valid number. */
const EXTENDED_LANDLINE = /^[2-5]\d{6}\D+\d/;
/** The app dials every digit, so a number of any other length would misdial. */
const DIALLED_NUMBERS = [
  /^[1-9]\d{2,7}$/, // A short code, or a landline without its area code
  /^(?:0|\+?91)?[1-9]\d{9}$/, // A mobile, or a landline with its area code
  /^18[06]0\d{6,9}$/, // A toll-free line
  /^\+(?!91)\d{7,15}$/, // Abroad
];

function isPhoneNumber(text: string): boolean {
  const dialledNumber = text.replace(/[^\d+]/g, '');
  return (
    PHONE_NUMBER.test(text) &&
    !EXTENDED_LANDLINE.test(text) &&
    DIALLED_NUMBERS.some((pattern) => pattern.test(dialledNumber))
  );
}

function createLineSchema(minLength: number, maxLength = MAX_LINE_LENGTH): z.ZodString {
  return createTextSchema(minLength, maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

function normalizeDigitsAndDashes(text: string): string {
  return convertTeluguDigits(text).replace(/\p{Pd}/gu, '-');
}

const requiredLineSchema = createLineSchema(1);
const detailsSchema = createTextSchema(0, MAX_DETAILS_LENGTH);
/** An edit that omits an optional field keeps its stored text. Empty text clears it. */
const optionalLineSchema = createLineSchema(0).optional();

const wardNoSchema = createIntegerSchema({ min: 1, max: 999 }, 'invalidWardNo', (text) =>
  parseGroupedNumber(text.replace(/^(?:ward(?: no)?|వార్డు)[\s.:-]*/i, '')),
);

export const binInputSchema = coordinatesSchema.extend({
  /** The number on the label. It never changes. */
  id: createLineSchema(1, MAX_BIN_ID_LENGTH)
    .overwrite(normalizeDigitsAndDashes)
    .refine((id) => BIN_ID.test(id) && getBinIdKey(id) !== '', buildErrorParams('invalidBinId')),
  wardNo: wardNoSchema,
  /** If null, the bin's complaints go to the unassigned queue. */
  officerUid: uuidSchema.nullable(),
});

export const poiInputSchema = coordinatesSchema.extend({
  kind: poiKindSchema,
  name: requiredLineSchema,
  nameTelugu: optionalLineSchema,
  details: detailsSchema,
  detailsTelugu: detailsSchema.optional(),
});

export const contactInputSchema = z
  .object({
    department: requiredLineSchema,
    departmentTelugu: optionalLineSchema,
    designation: requiredLineSchema,
    designationTelugu: optionalLineSchema,
    phone: createLineSchema(0)
      .overwrite((phone) => normalizeDigitsAndDashes(phone).replace(TRUNK_PREFIX, '$1$2'))
      .refine((phone) => phone === '' || isPhoneNumber(phone), buildErrorParams('invalidPhone')),
    email: createLineSchema(0)
      .overwrite(convertTeluguDigits)
      .toLowerCase()
      .refine((email) => email === '' || emailSchema.safeParse(email).success, buildErrorParams('invalidEmail')),
  })
  .refine(({ phone, email }) => phone !== '' || email !== '', {
    ...buildErrorParams('phoneOrEmailRequired'),
    path: ['phone'],
  });

export const areaInputSchema = coordinatesSchema.extend({
  name: requiredLineSchema,
  nameTelugu: requiredLineSchema,
  locality: requiredLineSchema,
  localityTelugu: requiredLineSchema,
  wardNo: wardNoSchema,
  postcode: requiredLineSchema
    .overwrite((postcode) => convertTeluguDigits(postcode).replace(/[ -]/g, ''))
    .regex(/^[1-9]\d{5}$/, buildErrorParams('invalidPostcode')),
});

export const categoryInputSchema = z
  .object({
    /** It never changes. */
    kind: complaintKindSchema,
    name: requiredLineSchema,
    nameTelugu: requiredLineSchema,
    department: requiredLineSchema,
    /** Null for requests for new works, and only for those. */
    dueHours: createIntegerSchema({ min: 1, max: MAX_DUE_HOURS }, 'invalidDueHours').nullable(),
  })
  .refine(({ kind, dueHours }) => (kind === 'request') === (dueHours === null), {
    ...buildErrorParams('invalidDueHours'),
    path: ['dueHours'],
  });

export type BinInput = z.infer<typeof binInputSchema>;
export type PoiInput = z.infer<typeof poiInputSchema>;
export type ContactInput = z.infer<typeof contactInputSchema>;
export type AreaInput = z.infer<typeof areaInputSchema>;
export type CategoryInput = z.infer<typeof categoryInputSchema>;
