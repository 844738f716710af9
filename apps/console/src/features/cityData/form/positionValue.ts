import type { Coordinates } from '@civic/contract';

/** Keeps every decimal place, so that saving a form does not move a pin that the user left alone. */
export function formatPositionValue(position: Coordinates | null): string {
  return position ? `${position.lat}, ${position.lng}` : '';
}

/** Replaces a form's `position` with the `lat` and `lng` that the server takes. */
export function flattenPosition<Values extends { position: Coordinates }>({
  position,
  ...values
}: Values): Omit<Values, 'position'> & Coordinates {
  return { ...values, ...position };
}
