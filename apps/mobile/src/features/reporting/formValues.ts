import { type ComplaintContent, complaintKindSchema } from '@civic/contract';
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
});

export type ComplaintFormValues = z.infer<typeof formValuesSchema>;

export const FORM_PATHS: Record<ComplaintContent['kind'], string> = {
  issue: '/report-issue',
  request: '/report-issue',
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
  const location = { lat: content.lat, lng: content.lng, source: 'pin' };
  return formValuesSchema.parse({ ...content, id, location, photoIds: photos.map((photo) => photo.id) });
}

/** Whether the values hold input that is worth restoring. */
export function hasUserInput({ description, photoIds }: ComplaintFormValues): boolean {
  return description.trim() !== '' || photoIds.length > 0;
}
