import * as z from 'zod';

export const RATING_VALUES = [1, 2, 3, 4, 5] as const;

export const ratingSchema = z.literal(RATING_VALUES);

export type Rating = z.infer<typeof ratingSchema>;
