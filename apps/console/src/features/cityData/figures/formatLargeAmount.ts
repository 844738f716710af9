const RUPEES_PER_UNIT = [
  ['crore', 10_000_000],
  ['lakh', 100_000],
] as const;

/** Example: "48.2 crore". Returns undefined below one lakh. */
export function formatLargeAmount(rupees: number): string | undefined {
  const [unit, unitRupees] = RUPEES_PER_UNIT.find(([, minRupees]) => rupees >= minRupees) ?? [];
  return unitRupees && `${(rupees / unitRupees).toLocaleString('en-IN', { maximumFractionDigits: 2 })} ${unit}`;
}
