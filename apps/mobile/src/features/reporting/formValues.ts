import { type ComplaintContent, complaintKindSchema } from '@civic/contract/phone';
import * as z from 'zod';
import type { DraftOfType } from '../../drafts/draft';
import { chosenLocationSchema } from '../location/chosenLocation';

/** The unvalidated values of any complaint form. A stored format: give each new field a default. */
export const formValuesSchema = z.object({
  /** The complaint's idempotency key. */
  id: z.string(),
  kind: complaintKindSchema,
  category: z.string().default(''),
  description: z.string().default(''),
  location: chosenLocationSchema.nullable().default(null),
  photoIds: z.array(z.string()).default([]),
  qrPayload: z.string().default(''),
  areaId: z.string().default(''),
  landmark: z.string().default(''),
  name: z.string().default(''),
  mobile: z.string().default(''),
});

export type ComplaintFormValues = z.infer<typeof formValuesSchema>;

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
  payload: { content },
  photos,
}: DraftOfType<'complaint'>): ComplaintFormValues {
  const location = content.lat === undefined ? null : { lat: content.lat, lng: content.lng, source: 'pin' };
  return formValuesSchema.parse({ ...content, id, location, photoIds: photos.map((photo) => photo.id) });
}

/** Whether the values hold input that is worth restoring. */
export function hasUserInput({ description, landmark, photoIds, location }: ComplaintFormValues): boolean {
  return (description + landmark).trim() !== '' || photoIds.length > 0 || location?.source === 'pin';
}
