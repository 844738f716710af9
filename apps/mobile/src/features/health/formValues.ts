import {
  buildErrorParams,
  convertTeluguDigits,
  type HealthUpdate,
  type HealthUpdateContent,
  healthUpdateContentSchema,
  normalizeText,
  symptomSchema,
} from '@civic/contract/phone';
import * as z from 'zod';

/** The unvalidated values of the health form. A stored format: give each new field a default. */
export const formValuesSchema = z.object({
  age: z.string().default(''),
  symptoms: z.array(symptomSchema).default([]),
  otherSymptom: z.string().default(''),
  quarantineStart: z.string().default(''),
});

export type HealthFormValues = z.infer<typeof formValuesSchema>;

const { shape } = healthUpdateContentSchema;

/** Validates `HealthFormValues` and converts them to `HealthUpdateContent`. */
export const validFormSchema = healthUpdateContentSchema.extend({
  age: z
    .string()
    .overwrite(normalizeText)
    .overwrite(convertTeluguDigits)
    .regex(/^\d+$/, buildErrorParams('invalidAge'))
    .transform(Number)
    .pipe(shape.age),
  otherSymptom: shape.otherSymptom.unwrap(),
});

export function convertToFormValues(content: HealthUpdateContent | HealthUpdate | undefined): HealthFormValues {
  return formValuesSchema.parse({
    ...content,
    age: content?.age.toString(),
    otherSymptom: content?.otherSymptom ?? '',
  });
}
