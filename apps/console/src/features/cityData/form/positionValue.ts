import { type Coordinates, positionTextSchema } from '@civic/contract';
import * as z from 'zod';

/** Converts a form's `position` text to the `lat` and `lng` that the server takes. */
export const positionFieldSchema = z.object({ position: positionTextSchema }).transform(({ position }) => position);

/** Keeps every decimal place, so that saving a form does not move a pin that the user left alone. */
export function formatPositionValue(position: Coordinates | null): string {
  return position ? `${position.lat}, ${position.lng}` : '';
}
