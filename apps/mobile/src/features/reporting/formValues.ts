import { type ComplaintContent, complaintKindSchema } from '@civic/contract/phone';
import * as z from 'zod';
import type { DraftOfType } from '../../drafts/draft';
import { chosenLocationSchema } from '../location/chosenLocation';

/** The unvalidated values of any complaint form. A stored format: give each new field a default. */
export const formValuesSchema = z
  .object({
    /** The complaint's idempotency key. */
    id: z.string(),
    kind: complaintKindSchema,
    category: z.string().default(''),
    description: z.string().default(''),
    location: chosenLocationSchema.nullable().default(null),
    photoIds: z.array(z.string()).default([]),
    qrPayload: z.string().default(''),
    areaId: z.string().default(''),
    /** False while `areaId` has only followed the pin. */
    isAreaPicked: z.boolean().optional(),
    landmark: z.string().default(''),
    name: z.string().default(''),
    mobile: z.string().default(''),
  })
  // Older drafts and forms lack `isAreaPicked`. Their area may have been picked, so it is kept.
  .transform(({ isAreaPicked, ...values }) => ({ ...values, isAreaPicked: isAreaPicked ?? values.areaId !== '' }));

export type ComplaintFormValues = z.infer<typeof formValuesSchema>;

const PREFILLABLE_FIELD_NAMES = ['category', 'name', 'mobile'] as const;

export const FORM_PATHS: Record<ComplaintContent['kind'], string> = {
  issue: '/report-issue',
  request: '/service-request',
  bin: '/scan-bin',
  sanitation: '/report-sanitation',
};

/** Returns the input of `complaintContentSchema`, which drops the fields that the kind does not have. */
export function convertToContentInput(values: ComplaintFormValues): object {
  return { ...values, ...values.location };
}

export function convertToFormValues({
  id,
  payload: { content, isAreaPicked },
  photos,
}: DraftOfType<'complaint'>): ComplaintFormValues {
  const location = content.lat === undefined ? null : { lat: content.lat, lng: content.lng, source: 'pin' };
  return formValuesSchema.parse({ ...content, id, location, isAreaPicked, photoIds: photos.map((photo) => photo.id) });
}

/** Whether the values have text, a photo or a pin, which tie them to one position. */
export function hasProblemDetails({ description, landmark, photoIds, location }: ComplaintFormValues): boolean {
  return (description + landmark).trim() !== '' || photoIds.length > 0 || location?.source === 'pin';
}

/** A GPS position is not input. Nor is a scanned code: restoring it would show an old bin instead of the scanner. */
export function hasUserInput(values: ComplaintFormValues, initialValues: Partial<ComplaintFormValues>): boolean {
  const hasChangedField = PREFILLABLE_FIELD_NAMES.some((name) => values[name] !== (initialValues[name] ?? ''));
  return hasChangedField || values.isAreaPicked || hasProblemDetails(values);
}

/** Removes the stored GPS position, and the area that followed it, unless the input belongs to that position. */
export function removeOutdatedPosition(storedValues: ComplaintFormValues): ComplaintFormValues {
  if (hasProblemDetails(storedValues) || storedValues.isAreaPicked) return storedValues;
  return { ...storedValues, location: null, areaId: '' };
}
