import { abbreviateRupees, RUPEES_PER_UNIT } from '@civic/contract';

/** Example: "48.2 crore". Returns undefined below one lakh. */
export function formatLargeAmount(rupees: number): string | undefined {
  if (rupees < RUPEES_PER_UNIT.lakh) return undefined;
  const { amount, unit } = abbreviateRupees(rupees);
  return `${amount} ${unit}`;
}
